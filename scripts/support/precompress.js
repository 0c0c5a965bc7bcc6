// Leaves .br and .gz twins beside the build's big files, for the server to send as they are.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');
const { ROOT } = require('./project');

const CACHE = path.join(ROOT, '.cache', 'compressed');
const COMPRESSIBLE = /\.(js|wasm|ttf)$/;

// Brotli's top qualities save another tenth but take twenty times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const ENCODERS = {
  br: (bytes) => promisify(zlib.brotliCompress)(bytes, BROTLI),
  gz: (bytes) => promisify(zlib.gzip)(bytes),
};

async function writeTwin(file, suffix) {
  const bytes = fs.readFileSync(file);
  const name = `${createHash('sha256').update(bytes).digest('hex')}.${suffix}`;
  const cached = path.join(CACHE, name);
  if (!fs.existsSync(cached)) {
    const partial = `${cached}.${process.pid}`;
    fs.writeFileSync(partial, await ENCODERS[suffix](bytes));
    fs.renameSync(partial, cached);
  }
  fs.copyFileSync(cached, `${file}.${suffix}`);
  return name;
}

/** Twins are cached by content, and the cache keeps only those of the latest build. */
async function precompress(files) {
  fs.mkdirSync(CACHE, { recursive: true });
  const inUse = await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .flatMap((file) => Object.keys(ENCODERS).map((suffix) => writeTwin(file, suffix))),
  );
  for (const name of fs.readdirSync(CACHE)) {
    if (!inUse.includes(name)) fs.rmSync(path.join(CACHE, name));
  }
}

module.exports = { precompress };
