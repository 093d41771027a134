import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../src/services/files';

const EXPORT_DIRECTORY = 'Exports';
/** The cache subdirectory into which expo-document-picker copies. */
const PICKER_DIRECTORY = 'DocumentPicker';

/** Some Android storage providers report a .json file as text or as binary. */
const PICKER_MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];

export function createFileService(): FileService {
  return {
    async shareFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      // The file is kept, because the receiving app can read it after the share sheet closes.
      await shareAsync(file.uri, { mimeType });
    },
    async pickFile() {
      const result = await getDocumentAsync({
        type: PICKER_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      const asset = result.assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
    },
    async deleteCachedFiles() {
      for (const directoryName of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
