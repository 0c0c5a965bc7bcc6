// Custom brushes and the palette.
const {
  BRUSH_KINDS,
  BRUSH_SETTINGS,
  brushNameProblem,
  settingProblem,
} = require('../../../rules/brush');
const { choiceRule } = require('../../../rules/text');
const { accept } = require('../../middleware/input');
const library = require('../../services/library');
const { ID, checkColour, listOfAtMost, optional } = require('../checks');
const { replier } = require('../reply');

// More than a palette holds, because a device sends all that it changed while offline.
const MAX_PALETTE_CHANGES = 1000;

const checkColours = optional(listOfAtMost(MAX_PALETTE_CHANGES, checkColour), []);
const checkSetting = (setting) =>
  optional((value) => ({ value, error: settingProblem(setting, value) }), setting.default);

function checkBrushName(name) {
  const error = brushNameProblem(name);
  return error ? { error } : { value: name.trim() };
}

const BRUSH = {
  name: checkBrushName,
  kind: choiceRule('The kind', BRUSH_KINDS),
  ...Object.fromEntries(BRUSH_SETTINGS.map((setting) => [setting.key, checkSetting(setting)])),
};

function libraryRoutes(app, context) {
  const reply = replier(context);
  app.get('/brushes', reply(library.listBrushes));
  app.put('/brushes/:id', accept({ params: ID, body: BRUSH }), reply(library.saveBrush));
  app.delete('/brushes/:id', accept({ params: ID }), reply(library.deleteBrush));
  app.get('/palette', reply(library.readPalette));
  app.patch(
    '/palette',
    accept({ body: { add: checkColours, remove: checkColours } }),
    reply(library.changePalette),
  );
}

module.exports = { libraryRoutes };
