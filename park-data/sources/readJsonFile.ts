import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { InputError } from './InputError';

/** A malformed file can have thousands of issues; the first few identify the cause. */
const MAX_REPORTED_ISSUE_COUNT = 3;

/** Reads `filePath` and checks it against `schema`. Rejects with an `InputError`. */
export async function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  let content: unknown;
  try {
    content = JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    throw new InputError(filePath, (error as Error).message);
  }
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new InputError(filePath, z.prettifyError({ issues }));
}
