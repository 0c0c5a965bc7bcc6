// The lint rules refuse imports that run the wrong way.
const { spawnSync } = require('node:child_process');
const { ROOT, commandFile } = require('./support/project');

function rulesBrokenBy(file, imports) {
  const { stdout } = spawnSync(
    process.execPath,
    [commandFile('eslint'), '--stdin', '--stdin-filename', file, '--format', 'json'],
    { cwd: ROOT, input: imports.map((name) => `import '${name}';\n`).join(''), encoding: 'utf8' },
  );
  const broken = JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => [
    imports[line - 1],
    ruleId,
  ]);
  return Object.fromEntries(broken);
}

test('the engine may import rules, but not React or storage', () => {
  const imports = ['../../rules/canvas', 'react', '../storage/files'];
  expect(rulesBrokenBy('src/engine/sample.js', imports)).toEqual({
    react: 'no-restricted-imports',
    '../storage/files': 'import/no-restricted-paths',
  });
});

test("a screen may import components, but not another screen or the engine's insides", () => {
  const imports = [
    '../../components/Icon',
    './styles',
    '../FeedScreen',
    '../../engine/tiles/grid',
    './gone',
  ];
  expect(rulesBrokenBy('src/screens/DraftsScreen/sample.js', imports)).toEqual({
    '../FeedScreen': 'import/no-restricted-paths',
    '../../engine/tiles/grid': 'import/no-restricted-paths',
    './gone': 'import/no-unresolved',
  });
});
