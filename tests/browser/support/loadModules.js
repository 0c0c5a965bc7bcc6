// Gives a page the browser build of some of the app's modules, as `window.modules`.
const path = require('node:path');
const { build } = require('esbuild');

const ROOT = path.join(__dirname, '../../..');

/** `files` maps a name in `window.modules` to a path from the project's root. */
async function loadModules(page, files) {
  const { outputFiles } = await build({
    stdin: {
      contents: Object.entries(files)
        .map(([name, file]) => `export * as ${name} from './${file}';`)
        .join('\n'),
      resolveDir: ROOT,
    },
    resolveExtensions: ['.web.js', '.js'],
    globalName: 'window.modules',
    bundle: true,
    write: false,
  });
  await page.evaluate(`${outputFiles[0].text}; undefined`);
}

module.exports = { loadModules };
