export interface ExportFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the share sheet. */
  shareFile(file: ExportFile): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking left in the app's cache. */
  deleteCachedFiles(): Promise<void>;
}
