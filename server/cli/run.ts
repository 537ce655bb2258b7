import closeWithGrace from 'close-with-grace';

import { formatKst, SECOND } from '@/domain/time';
import { version } from '@/package.json';

import { HELP, readCommand, UsageError, type Command } from './arguments';
import { checkSources, countProblems, formatFindings } from './check';
import { serve, type Running } from './serve';
import { clockFrom, systemClock } from '../src/clock';
import { readSettings, SettingsError } from '../src/settings';

const SHUTDOWN_LIMIT = 8 * SECOND;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function closeOnSignal(running: Running): void {
  const { close } = closeWithGrace({ delay: SHUTDOWN_LIMIT, skip: [...STOP_SIGNALS] }, async ({ err }) => {
    if (err) console.error(err);
    await running.close();
  });
  // Under npm one signal comes twice, directly and passed on. The second must not cut the last write short.
  void new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve))).then(close);
}

async function start(command: Command, webDir: string): Promise<Running | undefined> {
  const env = { ...process.env, PORT: command.port ?? process.env.PORT };
  switch (command.name) {
    case 'help':
      return void console.log(HELP);
    case 'version':
      return void console.log(version);
    case 'check': {
      const findings = await checkSources(readSettings(env), systemClock);
      process.exitCode = countProblems(findings) > 0 ? 1 : 0;
      return void console.log(formatFindings(findings));
    }
    case 'relay': {
      const relay = await serve(readSettings(env));
      // Standard output is kept for the JSON log.
      console.error(`The relay is running at ${relay.url}, on the real sources.`);
      return relay;
    }
    case 'live': {
      const product = await serve(readSettings({ RELAY_LOG_LEVEL: 'warn', ...env }), { webDir });
      console.log(
        `Stock Quote Widget is running at ${product.url}\nThe data is from the real sources. Ctrl+C stops it.`,
      );
      return product;
    }
    case 'sample': {
      const { startDemo } = await import('./demo');
      const demo = await startDemo({
        clock: clockFrom(command.startAt),
        webDir,
        env: { ...env, PORT: env.PORT || '8787' },
        sample: { logCalls: false },
      });
      console.log(`Stock Quote Widget is running at ${demo.url}`);
      console.log(
        `Sample data: a made-up market, running on from ${formatKst(command.startAt, 'YYYY-MM-DD HH:mm')} KST.`,
      );
      console.log('--at 16:00 picks another time, and --live the real sources. Ctrl+C stops it.');
      return demo;
    }
  }
}

/** Exits with 2 for a mistake on the command line, and with 1 for a bad setting or a failed check. */
export async function run(args: string[], webDir: string): Promise<void> {
  try {
    const running = await start(readCommand(args, Date.now()), webDir);
    if (running) closeOnSignal(running);
  } catch (error) {
    if (!(error instanceof UsageError || error instanceof SettingsError)) throw error;
    console.error(error instanceof UsageError ? `${error.message}\nSee stock-quote-widget --help.` : error.message);
    process.exitCode = error instanceof UsageError ? 2 : 1;
  }
}
