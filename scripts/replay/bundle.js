// Bundles app code for Node, taking each file's `.node.js` twin where it has one.
const path = require('node:path');
const esbuild = require('esbuild');

function bundleForNode(entry, folder) {
  const outfile = path.join(folder, 'program.js');
  const canvasKit = require.resolve('canvaskit-wasm/bin/full/canvaskit.js');
  esbuild.buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    resolveExtensions: ['.node.js', '.js'],
    define: {
      'process.env.NODE_ENV': '"production"',
      'process.env.CANVASKIT': JSON.stringify(canvasKit),
    },
    logLevel: 'error',
  });
  return outfile;
}

module.exports = { bundleForNode };
