import { z } from 'zod';

/** Raise this with any change to a stored schema. docs/storage.md gives the migration rule. */
const FORMAT_VERSION = 1;

/** Android reads a row through a 2 MB cursor window, so a larger row could never be read back. */
export const MAX_RECORD_BYTES = 1_500_000;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type DecodeFailure = 'unreadable' | 'newer_version';

export type DecodeResult<Value> = { status: 'ok'; value: Value } | { status: DecodeFailure };

/** Returns null for a `value` that could not be read back. */
export function encodeRecord<Value>(schema: z.ZodType<Value>, value: Value): string | null {
  if (!schema.safeParse(value).success) return null;
  const rawValue = JSON.stringify({ version: FORMAT_VERSION, data: value });
  return new TextEncoder().encode(rawValue).length <= MAX_RECORD_BYTES ? rawValue : null;
}

export function decodeRecord<Value>(
  schema: z.ZodType<Value>,
  rawValue: string,
): DecodeResult<Value> {
  const envelope = envelopeSchema.safeParse(parseJson(rawValue));
  if (!envelope.success) return { status: 'unreadable' };
  if (envelope.data.version > FORMAT_VERSION) return { status: 'newer_version' };
  const record = schema.safeParse(envelope.data.data);
  return record.success ? { status: 'ok', value: record.data } : { status: 'unreadable' };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
