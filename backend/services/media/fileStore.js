// The media folder. Files have names of the server's own making and never change.
const { createHash, randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');
const path = require('node:path');

const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

// Makes a rename outlive a power cut. Windows cannot open a folder, and does not need to.
async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

async function openFileStore(dataDir) {
  const root = path.join(dataDir, 'media');
  const incoming = path.join(root, 'incoming');
  await fs.mkdir(incoming, { recursive: true, mode: 0o700 });
  const pathOf = (file) => path.join(root, file.slice(0, 2), file);

  /** Stores chunks whole or not at all. Gives `{ file, size, sha256 }`. */
  async function write(chunks, file = randomUUID()) {
    const partial = path.join(incoming, randomUUID());
    const hash = createHash('sha256');
    let size = 0;
    async function* measured() {
      for await (const chunk of chunks) {
        hash.update(chunk);
        size += chunk.length;
        yield chunk;
      }
    }
    try {
      const handle = await fs.open(partial, 'wx');
      await handle
        .writeFile(measured())
        .then(() => handle.sync())
        .finally(() => handle.close());
      const folder = path.dirname(pathOf(file));
      await fs.mkdir(folder, { recursive: true });
      await fs.rename(partial, pathOf(file));
      await syncFolder(folder);
    } catch (error) {
      await fs.rm(partial, { force: true });
      throw error;
    }
    return { file, size, sha256: hash.digest('hex') };
  }

  async function removeAbandonedUploads() {
    for (const name of await fs.readdir(incoming)) {
      const partial = path.join(incoming, name);
      // An upload may finish between the listing and this look at it.
      const stats = await fs.stat(partial).catch(() => null);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
        await fs.rm(partial, { force: true });
      }
    }
  }

  return {
    pathOf,
    write,
    read: async (file, range) => (await fs.open(pathOf(file))).createReadStream(range),
    remove: (file) => fs.rm(pathOf(file), { force: true }),
    removeAbandonedUploads,
  };
}

module.exports = { openFileStore };
