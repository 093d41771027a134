import type { ExportFile, FileService, PickedFile } from '../../src/services/files';

async function downloadFile({ name, mimeType, text }: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export const BROWSER_FILES: FileService = {
  shareFile: downloadFile,
  pickFile,
  deleteCachedFiles: async () => undefined,
};
