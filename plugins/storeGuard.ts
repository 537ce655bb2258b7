import { BlockList, isIP } from 'node:net';
import { parseArgs } from 'node:util';

/**
 * Whether this run of Expo's command line bundles the app for release. Xcode, Gradle and EAS all do that with
 * `export:embed --dev false`. `expo run:*` bundles in its own process first, and the native build reuses the result.
 */
export function isStoreBuild(args: string[]): boolean {
  const text = { type: 'string' } as const;
  const options = { dev: text, 'entry-file': text, configuration: text, variant: text };
  const { values, positionals } = parseArgs({ args, options, strict: false });
  const [command = ''] = positionals;
  if (/^run\b/.test(command)) return /release$/i.test(String(values.configuration ?? values.variant));
  // expo-widgets bundles its own runtime with the same command, in development builds too.
  const widgetRuntime = /[\\/]expo-widgets[\\/]bundle[\\/]/.test(String(values['entry-file']));
  return command === 'export:embed' && values.dev === 'false' && !widgetRuntime;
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

/** Throws, with what to do about each problem, unless the app is fit to ship. */
export function checkStoreBuild(relayUrl: string | undefined, listingComplete: boolean): void {
  const problem = addressProblem(relayUrl?.trim() ?? '');
  const problems = [
    problem &&
      `EXPO_PUBLIC_RELAY_URL ${problem}. Set it to the public https address of your relay (\`npm run relay\`), ` +
        'in .env.production or in the environment of the build.',
    !listingComplete &&
      'The bundled listing is only the starter. Run `npm run listing` and commit domain/listing/table.json.',
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(`This store build was stopped. ${problems.join(' ')} See docs/phone.md.`);
}
