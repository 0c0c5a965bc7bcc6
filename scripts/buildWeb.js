// Builds the web app into dist/, unless dist/ was built from the same sources.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { precompress } = require('./support/precompress');
const { EXPO_ENV, ROOT, WEB_DIR, runScript, runTool, say } = require('./support/project');

const STAMP_NAME = '.sources';

const SOURCES = [
  'App.js',
  'app.config.js',
  'assets',
  'babel.config.js',
  'index.web.js',
  'metro.config.js',
  'package-lock.json',
  'public',
  'rules',
  'scripts/buildWeb.js',
  'src',
];

function filesUnder(location) {
  if (!fs.existsSync(location)) return [];
  if (fs.statSync(location).isFile()) return [location];
  return fs
    .readdirSync(location)
    .sort()
    .flatMap((name) => filesUnder(path.join(location, name)));
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    if (file.endsWith('.test.js')) continue;
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWeb() {
  const stamp = hashSources();
  const stampFile = path.join(WEB_DIR, STAMP_NAME);
  if (fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === stamp) return;

  say('Building the web app. The first build takes a minute or two.');
  // It is built aside, so that a failed build leaves the last good one in place.
  const staging = path.join(ROOT, '.cache', `web-${process.pid}`);
  try {
    runTool('expo', ['export', '--platform', 'web', '--output-dir', staging], {
      env: { ...EXPO_ENV, NODE_ENV: 'production' },
    });
    const wasm = require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
    for (const file of [wasm, path.join(ROOT, 'assets/logo.png')]) {
      fs.copyFileSync(file, path.join(staging, path.basename(file)));
    }
    await precompress(filesUnder(staging));
    fs.writeFileSync(path.join(staging, STAMP_NAME), stamp);
    fs.rmSync(WEB_DIR, { recursive: true, force: true });
    fs.renameSync(staging, WEB_DIR);
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
}

module.exports = { buildWeb };

if (require.main === module) runScript(buildWeb);
