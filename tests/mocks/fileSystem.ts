import { Buffer } from 'node:buffer';

/** Bytes by URI; a folder holds null. */
export const disk = new Map();

/** An Android document provider that hands its files over through a pipe, which has no size. */
export const PIPE_PROVIDER = 'content://pipes';

/** As in the library, the URL parser does most of the escaping, and skips brackets and bars. */
function join(first, ...names) {
  const escaped = names.map((name) => name.replace(/[%\\?# ]/g, encodeURIComponent));
  return new URL([first.uri ?? first, ...escaped].join('/')).href;
}

export const Paths = { join, cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };
export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(...parts) {
    this.uri = join(...parts);
    // Android parses it with java.net.URI.
    if (/[[\]|^]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
  }
  get name() {
    return decodeURIComponent(this.uri.split('/').at(-1));
  }
  get exists() {
    return disk.has(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...disk.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.set(this.uri, null);
  }
  list() {
    return [...disk]
      .filter(([uri]) => uri.slice(0, uri.lastIndexOf('/')) === this.uri)
      .map(([uri, bytes]) => (bytes ? new File(uri) : new Directory(uri)));
  }
}

function bytesOf({ uri }) {
  if (!disk.get(uri)) throw new Error(`${uri} does not exist`);
  return disk.get(uri);
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    this.write('');
  }
  write(text, { encoding = 'utf8', append = false } = {}) {
    const bytes = Buffer.from(text, encoding);
    disk.set(this.uri, append && this.exists ? Buffer.concat([bytesOf(this), bytes]) : bytes);
  }
  async base64() {
    return bytesOf(this).toString('base64');
  }
  async text() {
    return bytesOf(this).toString();
  }
  async copy(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    disk.set(target.uri, this.uri.startsWith(PIPE_PROVIDER) ? Buffer.alloc(0) : bytesOf(this));
  }
  async move(target) {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
  open() {
    let offset = 0;
    return {
      readBytes: (length) => new Uint8Array(bytesOf(this).subarray(offset, (offset += length))),
      close() {},
    };
  }
}

export const legacy = { copyAsync: async ({ from, to }) => void disk.set(to, bytesOf({ uri: from })) };
