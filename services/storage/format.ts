import * as z from 'zod/mini';

export interface Format<Value> {
  version: number;
  schema: z.ZodMiniType<Value>;
  /** By the version that each one reads. It gives the next version's value. */
  migrations?: Record<number, (value: unknown) => unknown>;
  /** Reads what it can of a value that fails `schema`, such as a list's good rows. */
  salvage?: z.ZodMiniType<Value>;
}

interface Decoded<Value> {
  value?: Value;
  problem?: 'UNREADABLE' | 'PARTLY_READ' | 'NEWER';
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export function encode<Value>(value: Value, { version }: Format<Value>): string {
  return JSON.stringify({ version, value });
}

export function decode<Value>(text: string, format: Format<Value>): Decoded<Value> {
  try {
    let { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { problem: 'NEWER' };
    for (; version < format.version; version++) {
      const migrate = format.migrations?.[version];
      if (!migrate) return { problem: 'UNREADABLE' };
      value = migrate(value);
    }
    const whole = format.schema.safeParse(value);
    if (whole.success) return { value: whole.data };
    return format.salvage ? { value: format.salvage.parse(value), problem: 'PARTLY_READ' } : { problem: 'UNREADABLE' };
  } catch {
    return { problem: 'UNREADABLE' };
  }
}
