/** What the stand-in's disk holds, by address. */
export const disk = new Map<string, string | Uint8Array>();
const folders = new Set<string>();

type Part = string | { uri: string };
const join = (parts: Part[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

export const Paths = { cache: 'file:///cache' };

// A stand-in for expo-file-system that refuses what its native code refuses.
export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get exists() {
    return disk.has(this.uri);
  }
  write(content: string | Uint8Array) {
    if (!folders.has(this.uri.replace(/\/[^/]*$/, ''))) throw new Error(`No folder for ${this.uri}`);
    disk.set(this.uri, content);
  }
  async bytes() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return disk.get(this.uri);
  }
  move(to: File) {
    if (to.exists) throw new Error(`${to.uri} exists`);
    to.write(disk.get(this.uri)!);
    this.delete();
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No file at ${this.uri}`);
  }
}

export class Directory {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  private get files() {
    return [...disk.keys()].filter((file) => file.startsWith(`${this.uri}/`));
  }
  get exists() {
    return folders.has(this.uri) || this.files.length > 0;
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    folders.add(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error(`No folder at ${this.uri}`);
    this.files.forEach((file) => disk.delete(file));
    folders.delete(this.uri);
  }
}
