/** A missing or malformed source or curation file. */
export class InputError extends Error {
  constructor(filePath: string, reason: string) {
    super(`${filePath}: ${reason}`);
    this.name = 'InputError';
  }
}
