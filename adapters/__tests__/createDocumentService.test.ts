import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDocumentService } from '../createDocumentService';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documents = createDocumentService();

async function pickCachedFile(text: string) {
  const file = new File(Paths.cache, 'picked.gpx');
  file.create({ overwrite: true });
  file.write(text);
  // Android omits `size` if the document provider does not know it.
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Walk.gpx', uri: file.uri, lastModified: 0 }],
  });
  return { file, document: (await documents.pickDocument())! };
}

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(documents.pickDocument()).resolves.toBeNull();
});

test('the picker offers every type of file', async () => {
  await pickCachedFile('');
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('a picked file has its own name, and the size and text of the copy', async () => {
  const { document } = await pickCachedFile('<gpx/>');
  expect(document).toMatchObject({ name: 'Walk.gpx', sizeBytes: 6 });
  await expect(document.readText()).resolves.toBe('<gpx/>');
});

test('releasing a picked file deletes the copy', async () => {
  const { file, document } = await pickCachedFile('<gpx/>');
  document.deleteCopy();
  expect(file.exists).toBe(false);
});

test('sharing replaces an earlier file of the same name and passes its URL', async () => {
  const document = { fileName: 'Järvi #1 100%.gpx', mimeType: 'application/gpx+xml' };
  await documents.shareDocument({ ...document, text: 'first export' });
  await documents.shareDocument({ ...document, text: 'second' });
  const [url, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(decodeURIComponent(new URL(url).pathname)).toMatch(/\/Järvi #1 100%\.gpx$/);
  expect(options).toEqual({ mimeType: 'application/gpx+xml' });
  await expect(new File(url).text()).resolves.toBe('second');
});
