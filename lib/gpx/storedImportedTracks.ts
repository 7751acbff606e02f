import { defineStoredCollection } from '@/lib/persistence/defineStoredCollection';

import { importedTrackSchema, type ImportedTrack } from './importedTrack';

export const storedImportedTracks = defineStoredCollection({
  key: 'importedTracks',
  schema: importedTrackSchema,
});

export function getStoredCharacterCount(tracks: readonly ImportedTrack[]): number {
  return tracks.reduce((count, track) => count + JSON.stringify(track).length, 0);
}
