// The native half of expo-file-system over real files. It refuses what either phone refuses, and
// like theirs its writes are not atomic and an overwriting move deletes first.
const fs = require('node:fs');
const path = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { cacheFolder, changeDisk, documentFolder } = require('./disk');

const statOf = (location) => fs.statSync(location, { throwIfNoEntry: false });
const folderUri = (location) => `${pathToFileURL(location).href}/`;

class Entry {
  constructor(uri) {
    this.location = path.resolve(fileURLToPath(uri));
  }

  validatePath() {}

  delete() {
    changeDisk(() => fs.rmSync(this.location, { recursive: true }));
  }

  makeRoom(location, overwrite) {
    if (!statOf(location)) return;
    if (!overwrite) throw new Error(`Unable to create ${location}: it already exists`);
    changeDisk(() => fs.rmSync(location, { recursive: true }));
  }

  prepareDestination(destination, { overwrite } = {}) {
    const goesInside =
      destination instanceof FileSystemDirectory &&
      (destination.exists || this instanceof FileSystemFile);
    const location = goesInside
      ? path.join(destination.location, path.basename(this.location))
      : destination.location;
    if (!statOf(path.dirname(location))) throw new Error('The destination does not exist');
    this.makeRoom(location, overwrite);
    return location;
  }

  copySync(destination, options) {
    const location = this.prepareDestination(destination, options);
    changeDisk(
      () => fs.cpSync(this.location, location, { recursive: true }),
      () => this instanceof FileSystemFile && fs.writeFileSync(location, ''),
    );
  }

  moveSync(destination, options) {
    this.relocate(this.prepareDestination(destination, options));
  }

  rename(name) {
    const location = path.join(path.dirname(this.location), name);
    this.makeRoom(location, false);
    this.relocate(location);
  }

  relocate(location) {
    changeDisk(() => fs.renameSync(this.location, location));
    this.location = location;
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return pathToFileURL(this.location).href;
  }

  get exists() {
    return statOf(this.location)?.isFile() ?? false;
  }

  get size() {
    return statOf(this.location)?.size ?? null;
  }

  get lastModified() {
    return statOf(this.location)?.mtime.getTime() ?? null;
  }

  get modificationTime() {
    return this.lastModified;
  }

  create({ overwrite, intermediates } = {}) {
    this.makeRoom(this.location, overwrite);
    changeDisk(() => {
      if (intermediates) fs.mkdirSync(path.dirname(this.location), { recursive: true });
      fs.writeFileSync(this.location, '');
    });
  }

  write(content, { encoding = 'utf8', append = false } = {}) {
    if (typeof content !== 'string' && !ArrayBuffer.isView(content)) {
      throw new TypeError('write takes a string or a typed array');
    }
    const bytes =
      typeof content === 'string'
        ? Buffer.from(content, encoding)
        : Buffer.from(content.buffer, content.byteOffset, content.byteLength);
    const put = (part) => fs.writeFileSync(this.location, part, { flag: append ? 'a' : 'w' });
    changeDisk(
      () => put(bytes),
      () => put(bytes.subarray(0, bytes.length >> 1)),
    );
  }

  open(mode) {
    const descriptor = fs.openSync(this.location, mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.location));
  }

  textSync() {
    return fs.readFileSync(this.location, 'utf8');
  }

  base64Sync() {
    return fs.readFileSync(this.location, 'base64');
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return this.base64Sync();
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return folderUri(this.location);
  }

  get exists() {
    return statOf(this.location)?.isDirectory() ?? false;
  }

  create({ overwrite, intermediates = false, idempotent } = {}) {
    if (idempotent && this.exists) return;
    this.makeRoom(this.location, overwrite);
    changeDisk(() => fs.mkdirSync(this.location, { recursive: intermediates }));
  }

  listAsRecords() {
    return fs.readdirSync(this.location, { withFileTypes: true }).map((entry) => {
      const location = path.join(this.location, entry.name);
      const isDirectory = entry.isDirectory();
      return { isDirectory, uri: isDirectory ? folderUri(location) : pathToFileURL(location).href };
    });
  }
}

module.exports = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: folderUri(documentFolder),
  cacheDirectory: folderUri(cacheFolder),
  info(uri) {
    const stat = statOf(fileURLToPath(uri));
    return { exists: Boolean(stat), isDirectory: stat?.isDirectory() ?? null };
  },
};
