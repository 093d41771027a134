import type { ExportFile, PickedFile } from '../../src/services/files';

/** A `FileService` that keeps shared files in memory and picks the file that the test selects. */
export function createTestFiles() {
  const sharedFiles: ExportFile[] = [];
  let selectedFile: PickedFile | null = null;
  return {
    async shareFile(file: ExportFile) {
      sharedFiles.push(file);
    },
    pickFile: async () => selectedFile,
    async deleteCachedFiles() {
      sharedFiles.length = 0;
    },

    sharedFiles,
    selectFile(text: string, sizeBytes = Buffer.byteLength(text)) {
      selectedFile = { name: 'backup.json', sizeBytes, readText: async () => text };
    },
  };
}
