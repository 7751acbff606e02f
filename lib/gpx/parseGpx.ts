import { SaxesParser } from 'saxes';

import { runInSlices, type SlicedTask, type SliceOptions } from '@/lib/async/runInSlices';

import { createGpxBuilder, REPLACEMENT_CHARACTER } from './createGpxBuilder';
import { GpxError } from './GpxError';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from './limits';
import type { GpxDocument } from './types';

/** About 2 ms of parsing without a JIT. */
const CHUNK_LENGTH = 4096;
/** Some apps leave the "&" in names and links unescaped, which XML forbids. */
const BARE_AMPERSAND = /&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\dA-Fa-f]+);)/g;
/** Zero-padded, so that it is told from the file's own text in CDATA, where nothing is decoded. */
const AMPERSAND_REFERENCE = '&#00038;';

/** Returns the index of the first tag. Blank lines before it would be an XML error. */
function findMarkupStart(text: string): number {
  // `\s` also matches a byte order mark.
  const startIndex = text.search(/\S/);
  if (startIndex === -1) throw new GpxError('no_points', 'The file is empty');
  if (text[startIndex] === REPLACEMENT_CHARACTER || text.startsWith('<\0', startIndex)) {
    throw new GpxError('not_utf8', 'The file is not UTF-8 text');
  }
  if (text[startIndex] !== '<') throw new GpxError('not_gpx', 'Not a GPX file: it is not XML');
  return startIndex;
}

function* parseChunks(text: string): SlicedTask<GpxDocument> {
  if (text.length > MAX_FILE_SIZE_BYTES) {
    throw new GpxError('too_large', `The file is larger than ${MAX_FILE_SIZE_MB} MB`);
  }
  const startIndex = findMarkupStart(text);
  const skippedLineCount = text.slice(0, startIndex).split('\n').length - 1;
  // Namespaces stay unresolved, because some devices use prefixes that they never declare.
  const parser = new SaxesParser({ xmlns: false, position: false });
  const getLineNumber = (): number => parser.line + skippedLineCount;
  const builder = createGpxBuilder(getLineNumber);

  parser.on('opentag', ({ name, attributes }) => builder.openElement(name, attributes));
  parser.on('text', builder.appendText);
  parser.on('cdata', (data) => builder.appendText(data.replaceAll(AMPERSAND_REFERENCE, '&')));
  parser.on('closetag', builder.closeElement);
  parser.on('error', ({ message }) => {
    throw new GpxError('malformed', `Malformed XML: ${message}`, getLineNumber());
  });

  for (let index = startIndex; index < text.length;) {
    // A chunk ends with a tag, so that no entity reference is cut in two.
    const endIndex = text.indexOf('>', index + CHUNK_LENGTH) + 1 || text.length;
    const chunk = text.slice(index, endIndex);
    parser.write(chunk.includes('&') ? chunk.replace(BARE_AMPERSAND, AMPERSAND_REFERENCE) : chunk);
    index = endIndex;
    yield index / text.length;
  }
  if (!builder.hasRoot()) throw new GpxError('not_gpx', 'Not a GPX file: it has no <gpx> element');
  if (!builder.isRootClosed()) throw new GpxError('truncated', 'The file ends before </gpx>');
  parser.close();

  const document = builder.getDocument();
  if (document.tracks.length === 0 && document.waypoints.length === 0) {
    throw new GpxError('no_points', 'The GPX file has no points');
  }
  return document;
}

/** Parses GPX 1.0 or 1.1 without blocking the event loop. Rejects with a `GpxError`. */
export function parseGpx(text: string, options?: SliceOptions): Promise<GpxDocument> {
  return runInSlices(parseChunks(text), options);
}
