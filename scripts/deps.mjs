// Installs what is missing, so it is plain JavaScript. `--workspace server` asks for the relay's packages alone.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// The build tools are needed whatever NODE_ENV says.
const options = ['--include=dev', '--ignore-scripts', ...process.argv.slice(2)];

function npm(command, stdio) {
  return spawnSync(process.execPath, [process.env.npm_execpath, ...command, ...options], { stdio }).status ?? 1;
}

// `npm ls` finds nothing wrong with a workspace that is not linked at all.
const isInstalled = existsSync('node_modules/stock-quote-relay') && npm(['ls'], 'ignore') === 0;
// Standard output is kept for the relay's log.
if (!isInstalled) process.exitCode = npm(['ci', '--loglevel=error'], ['ignore', 2, 2]);
