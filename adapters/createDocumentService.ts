import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '@/lib/services/DocumentService';

export function createDocumentService(): DocumentService {
  return {
    async pickDocument() {
      // Neither platform has a built-in type for GPX, so a narrower filter would disable the files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      const [{ name, uri }] = result.assets;
      const cachedCopy = new File(uri);
      return {
        name,
        // An Android document provider may omit the picker's `size`; the copy always has one.
        sizeBytes: cachedCopy.size,
        readText: () => cachedCopy.text(),
        deleteCopy() {
          if (cachedCopy.exists) cachedCopy.delete();
        },
      };
    },

    async shareDocument({ fileName, mimeType, text }) {
      // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
