// What each native module offers, read from the installed libraries: React Native's codegen specs, and the module
// definitions in Expo's Kotlin and Swift. Types are in codegen's notation.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FlowParser } from '@react-native/codegen/lib/parsers/flow/parser';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';

import lockfile from '@/package-lock.json';

type Type = { type: string; [detail: string]: unknown };
export interface Method {
  params: { optional: boolean; typeAnnotation: Type }[];
  returnTypeAnnotation: Type;
}
export type Spec = Record<string, Method>;

const PACKAGES = Object.keys(lockfile.packages).filter((folder) => /(expo|react-native)[^/]*(\/[^/]+)?$/.test(folder));

/** The sources in these folders of every library, by the module that each declares. */
function sourcesIn(folders: string[], file: RegExp, declaration: RegExp) {
  const sources = new Map<string, { path: string; text: string }>();
  for (const folder of PACKAGES.flatMap((root) => folders.map((name) => join(root, name))).filter(existsSync)) {
    for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => file.test(name))) {
      const path = join(folder, name);
      const text = readFileSync(path, 'utf8');
      const module = declaration.exec(text)?.[1];
      if (module) sources.set(module, { path, text });
    }
  }
  return sources;
}

function specsOf(sources: ReturnType<typeof sourcesIn>, parse: (source: { path: string; text: string }) => Spec) {
  const specs: Record<string, Spec> = {};
  return (module: string) => {
    if (!sources.has(module)) throw new Error(`No installed library declares ${module}`);
    return (specs[module] ??= parse(sources.get(module)!));
  };
}

function codegenSpecIn({ path }): Spec {
  const parser = path.endsWith('.ts') ? new TypeScriptParser() : new FlowParser();
  const [{ spec, aliasMap }] = Object.values(parser.parseFile(path).modules);
  const inline = (_, type) => (type?.type === 'TypeAliasTypeAnnotation' ? aliasMap[type.name] : type);
  const methods = JSON.parse(JSON.stringify(spec.methods, inline));
  return Object.fromEntries(
    methods.map(({ name, typeAnnotation }) => [name, typeAnnotation.typeAnnotation ?? typeAnnotation]),
  );
}

const TURBO_MODULE = /TurboModuleRegistry\.get\w*<Spec>\(\s*['"](\w+)/;
export const turboSpec = {
  ios: specsOf(sourcesIn(['src'], /\bNative\w+(?<!Android)\.[jt]s$/, TURBO_MODULE), codegenSpecIn),
  android: specsOf(sourcesIn(['src'], /\bNative\w+(?<!IOS)\.[jt]s$/, TURBO_MODULE), codegenSpecIn),
};

const ANY = { type: 'MixedTypeAnnotation' };
const NATIVE_TYPES = { String: 'String', URL: 'String', Bool: 'Boolean', Boolean: 'Boolean', Date: 'Number' };
const FUNCTION = /\b(Async)?Function(?:<.*>)?\("(\w+)"(?:\)(?: Coroutine)? \{\s*(?:\[.*?\])?((?:.*,\n)*.*))?/g;

function paramsIn(opening: string): Method['params'] {
  const list = /^([^]*?)(->| in$)/.exec(opening)?.[1] ?? '';
  const types = [...list.replace(/<.*?>+|\[.*?\]+/g, 'X').matchAll(/\w+: ([\w.]+)(\?)?/g)];
  return types
    .filter(([, name]) => name !== 'Promise')
    .map(([, name, optional]) => ({
      optional: Boolean(optional),
      typeAnnotation: { type: `${NATIVE_TYPES[name] ?? 'Mixed'}TypeAnnotation` },
    }));
}

/** The methods of a module's classes are listed with its own, each with its object as the first parameter. */
function definitionIn({ text }): Spec {
  const methods = [...text.matchAll(FUNCTION)].map(([, async, name, opening = '']) => [
    name,
    {
      params: paramsIn(opening),
      returnTypeAnnotation: async ? { type: 'PromiseTypeAnnotation', elementType: ANY } : ANY,
    },
  ]);
  return Object.fromEntries(methods);
}

const EXPO_MODULE = /(?:\bName\(|val (?:moduleName|MODULE_NAME) = )"(\w+)"/;
export const expoSpec = {
  ios: specsOf(sourcesIn(['ios'], /\.swift$/, EXPO_MODULE), definitionIn),
  android: specsOf(sourcesIn(['android/src/main/java'], /\.kt$/, EXPO_MODULE), definitionIn),
};

const FLAG_DEFAULTS = 'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h';
export function featureFlags() {
  const flags = [...readFileSync(FLAG_DEFAULTS, 'utf8').matchAll(/(\w+)\(\) override \{\s+return (.+);/g)];
  return Object.fromEntries(flags.map(([, name, value]) => [name, () => JSON.parse(value)]));
}

export function fits(value, { type, ...detail }): boolean {
  switch (type.replace('TypeAnnotation', '')) {
    case 'Nullable':
      return value == null || fits(value, detail.typeAnnotation);
    case 'String':
      return typeof value === 'string';
    case 'Boolean':
      return typeof value === 'boolean';
    case 'Function':
      return typeof value === 'function';
    case 'Number':
    case 'Double':
    case 'Int32':
      return typeof value === 'number';
    case 'Array':
      return Array.isArray(value) && value.every((item) => fits(item, detail.elementType));
    case 'GenericObject':
    case 'Object':
      return Object(value) === value && (detail.properties ?? []).every((field) => given(value[field.name], field));
    default:
      return true;
  }
}

export const given = (value, { optional, typeAnnotation }) =>
  (optional && value == null) || fits(value, typeAnnotation);
