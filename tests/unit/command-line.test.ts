import { describe, expect, it } from 'vitest';

import { kstInstant, kstIso } from '@/domain/time';
import { readCommand, sampleStart, UsageError } from '@/server/cli/arguments';

const WEDNESDAY = kstInstant('2026-10-14', '03:00');

describe('the sample clock', () => {
  it.each([
    [undefined, '2026-10-14T10:30:00'],
    ['16:00', '2026-10-14T16:00:00'],
    [' 9:05 ', '2026-10-14T09:05:00'],
    ['0830', '2026-10-14T08:30:00'],
    ['830', '2026-10-14T08:30:00'],
    ['16', '2026-10-14T16:00:00'],
    ['１５：２９：５０', '2026-10-14T15:29:50'],
    ['2026-11-19 16:00', '2026-11-19T16:00:00'],
    ['2026-11-21T16:00', '2026-11-21T16:00:00'],
  ])('starts at %s', (typed, expected) => {
    expect(kstIso(sampleStart(WEDNESDAY, typed))).toBe(`${expected}+09:00`);
  });

  it('goes back to the latest trading day over a holiday weekend', () => {
    expect(kstIso(sampleStart(kstInstant('2026-10-11', '12:00'), '16:00'))).toBe('2026-10-08T16:00:00+09:00');
  });

  it.each(['24:00', '16:60', '4pm', '', '2026-02-30 10:00'])('refuses "%s" and shows the form', (typed) => {
    expect(() => sampleStart(WEDNESDAY, typed)).toThrow(/like 16:00/);
  });
});

describe('the command line', () => {
  it.each([
    ['', 'sample'],
    ['--at=16:00 --port 9000', 'sample'],
    ['--live', 'live'],
    ['relay', 'relay'],
    ['check', 'check'],
    ['relay -h', 'help'],
    ['--version', 'version'],
  ])('reads "%s" as %s', (line, name) => {
    expect(readCommand(line.split(' ').filter(Boolean), WEDNESDAY).name).toBe(name);
  });

  it.each([
    ['serve', 'Unknown command "serve".'],
    ['16:00', 'npm start -- --at 16:00'],
    ['--lvie', "Unknown option '--lvie'."],
    ['--at', 'argument missing'],
    ['--live --at 16:00', 'real sources'],
    ['relay --at 16:00', 'real sources'],
  ])('refuses "%s" with the cause', (line, message) => {
    const read = () => readCommand(line.split(' '), WEDNESDAY);
    expect(read).toThrow(UsageError);
    expect(read).toThrow(message);
  });
});
