import { z } from 'zod';
import type { LatLon } from '@/lib/geo/types';
import type { LocalizedText } from '@/lib/i18n/languages';

const textSchema = z.string().trim().min(1);

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** A text keyed by language, or one string for a proper name that every language shares. */
export const localizedTextSchema = z
  .union([textSchema, z.strictObject({ en: textSchema, fi: textSchema, sv: textSchema })])
  .transform((text): LocalizedText => {
    return typeof text === 'string' ? { en: text, fi: text, sv: text } : text;
  });

/** A position written as `[lat, lon]`. */
export const latLonSchema = z
  .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
  .transform(([lat, lon]): LatLon => ({ lat, lon }));
