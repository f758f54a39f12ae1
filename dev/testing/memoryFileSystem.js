// The part of expo-file-system that the adapters use. Like the native module, it rejects a missing
// file or parent directory, and an existing destination without `overwrite`.

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

const contentsByUri = new Map();
const directoryUris = new Set();

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
  for (const uri of Object.values(Paths)) directoryUris.add(uri);
}

/** Returns the content of every file by its URI. */
export function readFiles() {
  return Object.fromEntries(contentsByUri);
}

export class Directory {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} exists`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`Directory ${this.uri} does not exist`);
    for (const uri of contentsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
    }
  }
}

export class File {
  constructor(...segments) {
    this.uri = segments.join('/');
    this.parentDirectory = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  create({ overwrite } = {}) {
    if (!this.parentDirectory.exists) throw new Error(`Parent of ${this.uri} does not exist`);
    if (this.exists && !overwrite) throw new Error(`File ${this.uri} exists`);
    this.write('');
  }

  write(content) {
    contentsByUri.set(this.uri, content);
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  async copy(destination, options) {
    if (!this.exists) throw new Error(`File ${this.uri} does not exist`);
    destination.create(options);
    destination.write(contentsByUri.get(this.uri));
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}
