// The part of expo-file-system that the app uses, on a temporary directory. A URI is a path.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'fondly-device-'));
afterAll(() => fs.rmSync(rootDirectory, { recursive: true }));

class Entry {
  constructor(...segments) {
    this.uri = path.join(...segments.map((segment) => segment.uri ?? segment));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get extension() {
    return path.extname(this.uri);
  }
  get size() {
    return fs.statSync(this.uri).size;
  }
  create() {
    this.write('');
  }
  write(bytes) {
    fs.writeFileSync(this.uri, bytes);
  }
  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
  open() {
    const bytes = fs.readFileSync(this.uri);
    return {
      offset: 0,
      readBytes(length) {
        return bytes.subarray(this.offset, this.offset + length);
      },
      close() {},
    };
  }
  async upload(url, { httpMethod }) {
    const { status } = await fetch(url, { method: httpMethod, body: fs.readFileSync(this.uri) });
    return { status };
  }
}

export const FileMode = { ReadOnly: 'r' };
export const Paths = {
  cache: new Directory(rootDirectory),
  document: new Directory(rootDirectory),
};
