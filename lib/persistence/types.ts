import type { z } from 'zod';

import type { DecodeFailure } from './recordCodec';

/** A kind of stored record. `key` must be unique and must not contain a slash. */
export interface RecordType<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export type ReadProblem = DecodeFailure | 'read_failed';

/**
 * `write_failed` can be retried. `invalid_record` fails its schema or the size limit. The other
 * two are refusals to replace stored data that this launch could not load.
 */
export type WriteProblem = 'write_failed' | 'invalid_record' | 'newer_version' | 'read_failed';
