import { constants, createGzip, type Gzip, type ZlibReset } from 'node:zlib';

/** With `Z_FINISH` each write is a whole gzip file. The window holds a full list of quotes. */
const OPTIONS = { flush: constants.Z_FINISH, windowBits: 14, memLevel: 7, readableHighWaterMark: 2 ** 30 };
/** Node's thread pool has four threads, and files and DNS need one too. */
const STREAMS = 3;

type Stream = Gzip & ZlibReset;
type Job = (stream: Stream) => void;

const idle = Array.from({ length: STREAMS }, () => createGzip(OPTIONS) as Stream);
const waiting: Job[] = [];

function release(stream: Stream): void {
  stream.reset();
  const next = waiting.shift();
  if (next) next(stream);
  else idle.push(stream);
}

/** Off the main thread, on streams that are used again: `zlib.gzip` spends longer making its stream than packing. */
export function gzip(plain: Buffer, done: (packed: Buffer) => void): void {
  const job: Job = (stream) =>
    stream.write(plain, () => {
      const packed = stream.read(stream.readableLength) as Buffer;
      release(stream);
      done(packed);
    });
  const stream = idle.pop();
  if (stream) job(stream);
  else waiting.push(job);
}
