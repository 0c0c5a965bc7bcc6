// The settings table's defaults, clamping and refusals.
const fc = require('fast-check');
const {
  BRUSH_KINDS,
  BRUSH_SETTINGS,
  brushNameProblem,
  completeBrush,
  settingProblem,
  settingsOfKind,
} = require('./brush');

test('the five basic settings come first, with their ranges', () => {
  expect(BRUSH_SETTINGS.filter(({ basic }) => basic)).toEqual(BRUSH_SETTINGS.slice(0, 5));
  expect(BRUSH_SETTINGS.slice(0, 5).map(({ key, min, max }) => [key, min, max])).toEqual([
    ['size', 1, 200],
    ['opacity', 1, 100],
    ['hardness', 0, 100],
    ['spacing', 1, 100],
    ['smoothing', 0, 100],
  ]);
});

test('completing a brush rounds, clamps and keeps other fields', () => {
  const brush = completeBrush({ id: 'a', kind: 'felt', size: 900, opacity: 49.6, tip: 'star' });
  expect(brush).toMatchObject({
    id: 'a',
    kind: 'felt',
    size: 200,
    opacity: 50,
    tip: 'round',
    flow: 100,
  });
});

test('a completed brush is valid, whatever its settings were', () => {
  const keys = ['kind', ...BRUSH_SETTINGS.map(({ key }) => key)];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...keys), fc.anything()), (partial) => {
      const brush = completeBrush(partial);
      expect(brushNameProblem(brush.name)).toBeNull();
      expect(BRUSH_KINDS).toContain(brush.kind);
      for (const setting of BRUSH_SETTINGS)
        expect(settingProblem(setting, brush[setting.key])).toBeNull();
    }),
    { seed: 1 },
  );
});

test.each(['  ', 'x'.repeat(31)])('the name %j is refused', (name) => {
  expect(brushNameProblem(name)).toBe('A brush name needs 1 to 30 characters');
});

test.each([
  ['size', 0, 'Size must be a whole number from 1 to 200'],
  ['tip', 3, 'Tip must be one of round, flat, bristle, spray'],
])('a %s of %j is refused', (key, value, message) => {
  const setting = BRUSH_SETTINGS.find((candidate) => candidate.key === key);
  expect(settingProblem(setting, value)).toBe(message);
});

test('only a smudge has strength, and it has no flow', () => {
  const keysOf = (kind) => settingsOfKind(kind).map(({ key }) => key);
  expect(keysOf('smudge')).toContain('strength');
  expect(keysOf('smudge')).not.toContain('flow');
  expect(keysOf('paint')).not.toContain('strength');
});
