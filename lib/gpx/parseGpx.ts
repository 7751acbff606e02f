import { Parser, type DecodeEntities, type GetContext } from 'saxen';

import { runInSlices, type SlicedTask, type SliceOptions } from '@/lib/async/runInSlices';

import { createGpxBuilder, REPLACEMENT_CHARACTER } from './createGpxBuilder';
import { GpxError } from './GpxError';
import { assertFileSize } from './limits';
import type { GpxDocument } from './types';

/** About 2 ms of parsing without a JIT. */
const CHUNK_LENGTH = 8192;
/** XML allows spaces around an attribute's "=", but saxen drops such an attribute. */
const SPACED_COORDINATE_ATTRIBUTE = /(\s(?:lat|lon))\s*=\s*(?=["'])/g;
/** The references from U+10000 up, such as emoji, which saxen would truncate to 16 bits. */
const LONG_CHARACTER_REFERENCE = /&#(\d{5,6}|x[\dA-F]{5});/gi;

function assertXmlText(text: string): void {
  // `\s` also matches a byte order mark.
  const startIndex = text.search(/\S/);
  if (startIndex === -1) throw new GpxError('no_points', 'The file is empty');
  if (text[startIndex] === REPLACEMENT_CHARACTER || text.startsWith('<\0', startIndex)) {
    throw new GpxError('not_utf8', 'The file is not UTF-8 text');
  }
  if (text[startIndex] !== '<') throw new GpxError('not_gpx', 'Not a GPX file: it is not XML');
}

function decodeText(text: string, decodeEntities: DecodeEntities): string {
  if (!text.includes('&')) return text;
  return decodeEntities(
    text.replace(LONG_CHARACTER_REFERENCE, (reference, digits: string) => {
      const codePoint = Number(`0${digits}`);
      return codePoint > 0xffff ? String.fromCodePoint(codePoint) : reference;
    }),
  );
}

/** Returns the end of a tag, so that saxen buffers nothing and counts lines from the next chunk. */
function findChunkEnd(text: string, startIndex: number): number {
  const tagEnd = />(?=\s*<)/g;
  tagEnd.lastIndex = startIndex + CHUNK_LENGTH;
  return tagEnd.test(text) ? tagEnd.lastIndex : text.length;
}

function* parseChunks(text: string): SlicedTask<GpxDocument> {
  assertFileSize(text.length);
  assertXmlText(text);
  // Namespaces stay unresolved, because some devices use prefixes that they never declare.
  const parser = new Parser();
  let chunkStartIndex = 0;
  let getContext: GetContext;
  const getLineNumber = (): number =>
    text.slice(0, chunkStartIndex).split('\n').length + getContext().line;
  const builder = createGpxBuilder(getLineNumber);

  parser.on('openTag', (name, getAttributes, _decodeEntities, _isSelfClosing, getTagContext) => {
    getContext = getTagContext;
    builder.openElement(name, getAttributes);
  });
  parser.on('text', (content, decodeEntities) => {
    if (builder.needsText()) builder.appendText(decodeText(content, decodeEntities));
  });
  parser.on('cdata', (content) => {
    if (builder.needsText()) builder.appendText(content);
  });
  parser.on('closeTag', builder.closeElement);
  parser.on('error', ({ message }, getErrorContext) => {
    getContext = getErrorContext;
    throw new GpxError('malformed', `Malformed XML: ${message}`, getLineNumber());
  });

  while (chunkStartIndex < text.length) {
    const endIndex = findChunkEnd(text, chunkStartIndex);
    const chunk = text.slice(chunkStartIndex, endIndex);
    const hasSpacedAttribute = chunk.includes(' =') || chunk.includes('= ');
    parser.write(hasSpacedAttribute ? chunk.replace(SPACED_COORDINATE_ATTRIBUTE, '$1=') : chunk);
    chunkStartIndex = endIndex;
    yield chunkStartIndex / text.length;
  }
  if (!builder.hasRoot()) throw new GpxError('not_gpx', 'Not a GPX file: it has no <gpx> element');
  if (!builder.isRootClosed()) throw new GpxError('truncated', 'The file ends before </gpx>');
  parser.end();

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
