import { inspect } from 'node:util';

import { fits, given, type Spec } from './specs';

/** Names that libraries look for, and do without. */
const PROBES = /^(then|name|forceTouchAvailable|\$\$typeof|__\w+)$/;

/**
 * Holds a fake to its spec. It may not have a method that the real module lacks, and asking for one is a problem even
 * where the app catches the error. So are arguments and results of the wrong shape. A method left out does nothing.
 */
export function strictly(name: string, spec: Spec, fake: object, problems: string[], { instance = false } = {}) {
  const isMethod = ([key, value]) => typeof value === 'function' && /^[a-z]/.test(key);
  const invented = Object.entries(fake).find((entry) => isMethod(entry) && !(entry[0] in spec));
  if (invented) throw new Error(`The real ${name} has no ${invented[0]}`);

  for (const [method, { params, returnTypeAnnotation: returns }] of Object.entries(spec)) {
    const behaviour = fake[method];
    if (instance && !behaviour) continue;
    const expected = params.slice(Number(instance));
    const checked = (result, type) => {
      if (!fits(result, type)) problems.push(`${name}.${method} cannot give ${inspect(result)}`);
      return result;
    };
    fake[method] = (...args) => {
      if (args.length > expected.length || !expected.every((param, index) => given(args[index], param))) {
        problems.push(`${name}.${method} cannot take ${inspect(args)}`);
      }
      if (returns.type !== 'PromiseTypeAnnotation') return checked(behaviour?.(...args), returns);
      return (async () => checked(await behaviour?.(...args), returns.elementType))();
    };
  }

  return new Proxy(fake, {
    get(target, key) {
      if (typeof key === 'string' && !(key in target) && !PROBES.test(key)) problems.push(`${name} has no ${key}`);
      return target[key];
    },
  });
}
