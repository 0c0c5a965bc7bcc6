// The public test files that lie beside the checkout, for the tests that need them.
const fs = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(__dirname, '../../../shared/data');

const sharedFile = (name) => path.join(FOLDER, name);

/** Like `describe`, but skips with a message where the files are absent. */
function describeWithSharedData(name, body) {
  if (fs.existsSync(FOLDER)) describe(name, body);
  else describe.skip(`${name} (skipped: ../shared/data is absent)`, body);
}

module.exports = { describeWithSharedData, sharedFile };
