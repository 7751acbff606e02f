import type { LocalizedText } from '@/lib/i18n/languages';
import type { Poi } from './types';

export interface LocalizedLink {
  label: LocalizedText;
  /** One URL, or one for each language. */
  url: string | LocalizedText;
}

/** A POI with its texts in every language, as the build stores it. */
export interface LocalizedPoi extends Omit<Poi, 'name' | 'description' | 'links'> {
  name: LocalizedText;
  description: LocalizedText;
  links: LocalizedLink[];
}
