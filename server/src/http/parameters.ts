import * as z from 'zod/mini';

/** A query parameter that, like a code, is taken in any case or width. `expected` says in a refusal what it must be. */
export function typedParameter<Name extends string>(
  expected: string,
  read: (text: string) => Name | null | undefined,
): z.ZodMiniType<Name, string> {
  const message = `must be ${expected}`;
  return z.pipe(
    z.string({ error: message }).register(z.globalRegistry, { description: expected }),
    z.transform((input, context) => {
      const name = read(input.normalize('NFKC').trim().toUpperCase());
      if (!name) context.issues.push({ code: 'custom', input, message });
      return name ?? z.NEVER;
    }),
  );
}

export function choiceParameter<Name extends string>(names: readonly Name[]): z.ZodMiniType<Name, string> {
  return typedParameter(`one of ${names.join(', ')}`, (text) => names.find((name) => name === text));
}
