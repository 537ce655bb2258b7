import { existsSync } from 'node:fs';
import { BlockList, isIP } from 'node:net';
import { basename, isAbsolute } from 'node:path';
import { parseArgs } from 'node:util';

type Platform = 'ios' | 'android';
type Env = Record<string, string | undefined>;

/**
 * The system that this run of Expo's command line bundles a release for, if it does. Xcode and Gradle run
 * `export:embed --dev false`. `expo run:*` bundles in its own process first, and the native build reuses the result.
 */
export function storePlatform(args: string[]): Platform | undefined {
  const text = { type: 'string' } as const;
  const options = { dev: text, platform: text, 'entry-file': text, configuration: text, variant: text };
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const [command = ''] = positionals;
  // expo-widgets bundles its own runtime with the same command, in development builds too.
  const widgetRuntime = /[\\/]expo-widgets[\\/]bundle[\\/]/.test(String(values['entry-file']));
  const isRelease = /^run\b/.test(command)
    ? /release$/i.test(String(values.configuration ?? values.variant))
    : command === 'export:embed' && values.dev === 'false' && !widgetRuntime;
  if (!isRelease) return undefined;
  return values.platform === 'android' || values.variant ? 'android' : 'ios';
}

/** Google Play's largest version code. */
const LAST_BUILD = 2_100_000_000;

export function buildNumberIn(env: Env): number | undefined {
  const text = env.BUILD_NUMBER?.trim();
  if (!text) return undefined;
  if (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= LAST_BUILD) return Number(text);
  throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${LAST_BUILD}, not "${text}".`);
}

const LOCAL_RANGES = [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::/127',
  'fc00::/7',
  'fe80::/10',
];
const LOCAL_NAME =
  /^[^.]*$|(^|\.)(localhost|local|localdomain|internal|lan|home\.arpa|test|invalid|example(\.(com|net|org))?)$/;

function isLocal(hostname: string): boolean {
  const host = hostname.replace(/^\[|[\].]$/g, '');
  if (!isIP(host)) return LOCAL_NAME.test(host);
  const family = (address: string): 'ipv4' | 'ipv6' => (isIP(address) === 4 ? 'ipv4' : 'ipv6');
  const ranges = new BlockList();
  for (const range of LOCAL_RANGES) {
    const [network = '', bits] = range.split('/');
    ranges.addSubnet(network, Number(bits), family(network));
  }
  return ranges.check(host, family(host));
}

function addressProblem(address: string): string | undefined {
  if (!address) return 'is not set';
  if (!URL.canParse(address) || !/^\w+:\/\/[^?#\s]+$/.test(address)) return `is not a plain address ("${address}")`;
  const { protocol, hostname } = new URL(address);
  if (isLocal(hostname)) return `points at ${hostname}, which users' phones cannot reach`;
  return protocol === 'https:' ? undefined : 'does not use https';
}

const KEY_SETTINGS = [
  'ANDROID_KEYSTORE_FILE',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];

function keyProblem(env: Env): string | undefined {
  const [file = '', missing] = [env.ANDROID_KEYSTORE_FILE, KEY_SETTINGS.filter((name) => !env[name])];
  if (missing.length > 0) return `There is no upload key. Export ${missing.join(', ')} in the shell that runs Gradle.`;
  if (!isAbsolute(file) || !existsSync(file))
    return `ANDROID_KEYSTORE_FILE is not the full path of a file ("${file}").`;
  const isDebugKey = basename(file) === 'debug.keystore' || env.ANDROID_KEY_ALIAS?.toLowerCase() === 'androiddebugkey';
  return isDebugKey ? 'The upload key is the debug key, which Google Play refuses.' : undefined;
}

interface StoreBuild {
  platform: Platform;
  env: Env;
  listingComplete: boolean;
  /** The generated build.gradle or project.pbxproj, once there is one. */
  project?: string;
}

/** The settings that prebuild writes into the native project. */
function identityProblems({ platform, env, project }: StoreBuild): string[] {
  const [appId = '', team = '', build] = [env.APP_ID?.trim(), env.APPLE_TEAM_ID?.trim(), buildNumberIn(env)];
  const problems = [
    /^$|^com\.example\b/i.test(appId) && 'APP_ID is not set, or is an example. Set it to an id of your own.',
    !build && 'BUILD_NUMBER is not set. Each upload needs a higher one than the last.',
    platform === 'ios' && !/^[0-9A-Z]{10}$/.test(team) && 'APPLE_TEAM_ID is not set to a team’s ten-character id.',
  ].filter((problem) => problem !== false);
  if (problems.length > 0 || project === undefined) return problems;
  const written = {
    ios: [`IDENTIFIER = ${appId}.widgets;`, `CURRENT_PROJECT_VERSION = ${build};`, `DEVELOPMENT_TEAM = ${team};`],
    android: [`applicationId ${appId}`, `versionCode ${build}`],
  }[platform];
  const lines = project.replace(/['"]/g, '').split(/\r?\n/);
  const isCurrent = written.every((setting) => lines.some((line) => line.endsWith(setting)));
  return isCurrent ? [] : [`${platform}/ was made with other settings. Run \`npx expo prebuild\` again.`];
}

/** Throws, with what to do about each problem, unless the app is fit to ship. */
export function checkStoreBuild(build: StoreBuild): void {
  const problem = addressProblem(build.env.EXPO_PUBLIC_RELAY_URL?.trim() ?? '');
  const problems = [
    problem &&
      `EXPO_PUBLIC_RELAY_URL ${problem}. Set it to the public https address of your relay (\`npm run relay\`), ` +
        'in .env.production or in the environment of the build.',
    !build.listingComplete &&
      'The bundled listing is only the starter. Run `npm run listing` and commit domain/listing/table.json.',
    ...identityProblems(build),
    build.platform === 'android' && keyProblem(build.env),
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(`This store build was stopped. ${problems.join(' ')} See docs/phone.md.`);
}
