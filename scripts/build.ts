import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { EXPO_CLI, QUIET_EXPO } from './expo';

const WEB_DIR = 'dist/web';
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
const NEVER_A_SOURCE = /^(\..*|node_modules|dist|docs|tests|test-results|bench|ios|android|.*\.(md|tgz|log))$/;

interface Target {
  /** Written last, so it exists only after a whole build. */
  output: string;
  /** Top-level folders that cannot change it. */
  unrelated: string[];
  build(): void;
}

/** Folders count too: a deleted file shows only in its folder's time. */
function lastChange(path: string): number {
  const stats = statSync(path);
  const children = stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats.mtimeMs, ...children);
}

function isCurrent({ output, unrelated }: Target): boolean {
  const sources = readdirSync('.').filter((name) => !NEVER_A_SOURCE.test(name) && !unrelated.includes(name));
  return existsSync(output) && statSync(output).mtimeMs >= Math.max(...sources.map(lastChange));
}

function precompress(file: string): void {
  const content = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

/** The root package's command. It holds the relay's libraries, which only the package in server/ installs. */
const server: Target = {
  output: 'dist/server/cli.mjs',
  unrelated: ['app', 'components'],
  build() {
    buildSync({
      entryPoints: ['server/cli.ts'],
      outfile: this.output,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // Its CommonJS libraries ask for Node's own modules with `require`.
      banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
      logLevel: 'warning',
    });
  },
};

/** This export always talks to the origin that serves it, whatever the shell or a .env file says. */
const web: Target = {
  output: `${WEB_DIR}/index.html.br`,
  unrelated: ['server'],
  build() {
    // Metro caches inlined settings under the temporary folder, so this build has one of its own.
    const cache = resolve('.expo/web-export');
    mkdirSync(cache, { recursive: true });
    const env = { ...process.env, ...QUIET_EXPO, TMPDIR: cache, TEMP: cache, EXPO_NO_DOTENV: '1' };
    const { status } = spawnSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB_DIR], {
      env: { ...env, NODE_ENV: 'production', EXPO_PUBLIC_RELAY_URL: undefined },
      // `npm pack` prints its result on standard output.
      stdio: ['ignore', 2, 2],
    });
    if (status !== 0) process.exit(status ?? 1);
    const files = readdirSync(WEB_DIR, { recursive: true, encoding: 'utf8' }).filter((file) => COMPRESSIBLE.test(file));
    for (const file of [...files.filter((name) => name !== 'index.html'), 'index.html'])
      precompress(join(WEB_DIR, file));
  },
};

const TARGETS: Record<string, Target> = { server, web };
const asked = process.argv.slice(2);

for (const name of asked.length > 0 ? asked : Object.keys(TARGETS)) {
  const target = TARGETS[name];
  if (!target) {
    console.error(`There is no target "${name}". Build "server", "web", or both by naming neither.`);
    process.exit(2);
  }
  if (isCurrent(target)) continue;
  console.error(`Building the ${name === 'web' ? 'web app' : name}…`);
  const started = new Date();
  target.build();
  // A source saved during the build is newer than the result.
  utimesSync(target.output, started, started);
}
