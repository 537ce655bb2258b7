import * as z from 'zod/mini';

export const CODE_PATTERN = /^[0-9A-Z]{6}$/;

export const codeSchema = z.string().check(z.regex(CODE_PATTERN));
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });

/** A missing or malformed field reads as null, and costs nothing but itself. */
export function orNull<Schema extends z.ZodMiniType>(schema: Schema): z.ZodMiniCatch<z.ZodMiniNullable<Schema>> {
  return z.catch(z.nullable(schema), null);
}

/** A list in which a malformed row costs only that row. */
export function rowsOf<Row>(row: z.ZodMiniType<Row>): z.ZodMiniType<Row[]> {
  return z.pipe(
    z.array(orNull(row)),
    z.transform((rows) => rows.filter((entry): entry is Row => entry !== null)),
  );
}

/** A figure that the source lacks is null, never 0. */
export const figure = orNull(z.number());

/** A code as people type it: any case or width, with spaces. Null when it is not a code. */
export function parseCode(typed: string): string | null {
  const code = typed.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
