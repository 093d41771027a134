/** An in-memory `expo-file-system` for adapter tests. Keys are file URIs. */
export const fileContents = new Map<string, string>();

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  listFileUris() {
    return [...fileContents.keys()].filter(
      (uri) => uri === this.uri || uri.startsWith(`${this.uri}/`),
    );
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listFileUris().forEach((uri) => fileContents.delete(uri));
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return Buffer.byteLength(fileContents.get(this.uri));
  }

  create({ overwrite }) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    fileContents.set(this.uri, '');
  }

  write(text) {
    fileContents.set(this.uri, text);
  }

  async text() {
    return fileContents.get(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
