import { z } from 'zod';

export const tileSourceSchema = z.object({
  /** Absolute `{z}/{x}/{y}` URL templates. */
  tileUrls: z.array(z.string()).min(1),
  maxZoom: z.number(),
});

export type TileSource = z.infer<typeof tileSourceSchema>;

/** MapLibre's default for a source without `maxzoom`. */
const DEFAULT_MAX_ZOOM = 22;

const tileJsonSchema = z.object({
  tiles: z.array(z.string()).min(1),
  maxzoom: z.number().default(DEFAULT_MAX_ZOOM),
});

function resolveTemplate(template: string, baseUrl: string): string {
  return new URL(template, baseUrl).href.replace(/%7B/g, '{').replace(/%7D/g, '}');
}

/** Parses a TileJSON document, or a style's inline source, that was fetched from `documentUrl`. */
export function parseTileSource(document: unknown, documentUrl: string): TileSource {
  const { tiles, maxzoom } = tileJsonSchema.parse(document);
  return {
    tileUrls: tiles.map((template) => resolveTemplate(template, documentUrl)),
    maxZoom: maxzoom,
  };
}
