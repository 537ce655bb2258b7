// Installs what is missing, so it is plain JavaScript. `--workspace server` asks for the relay's packages alone.
import { spawnSync } from 'node:child_process';

// The build tools are needed whatever NODE_ENV says.
const options = ['--include=dev', '--ignore-scripts', ...process.argv.slice(2)];

function npm(command, stdio) {
  return spawnSync(process.execPath, [process.env.npm_execpath, ...command, ...options], { stdio }).status ?? 1;
}

// Standard output is kept for the relay's log.
if (npm(['ls'], 'ignore') !== 0) process.exitCode = npm(['ci', '--loglevel=error'], ['ignore', 2, 2]);
