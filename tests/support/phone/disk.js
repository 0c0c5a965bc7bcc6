// The test phone's disk: a temporary folder that a test can wipe, fill up or cut the power to.
const fs = require('node:fs');
const path = require('node:path');

const documentFolder = path.join(global.testPhone.folder, 'documents');
const cacheFolder = path.join(global.testPhone.folder, 'cache');

let fault = null;
let changeCount = 0;

/** Empties the disk and mends any fault. */
function wipeDisk() {
  mendDisk();
  for (const folder of [documentFolder, cacheFolder]) {
    fs.rmSync(folder, { recursive: true, force: true });
    fs.mkdirSync(folder);
  }
}

/**
 * Lets `after` more changes through. The next one fails, and if it is a write it leaves half a
 * file. From then on a 'full' disk refuses writes, and a 'killed' app changes nothing at all.
 */
function breakDisk({ after = 0, how = 'full' } = {}) {
  fault = { at: changeCount + after, how };
}

function mendDisk() {
  fault = null;
}

/** Every change goes through here. `tear` is what a write that fails midway leaves behind. */
function changeDisk(change, tear) {
  const index = changeCount++;
  if (!fault || index < fault.at || (fault.how === 'full' && !tear)) return change();
  if (fault.how === 'full' || index === fault.at) tear?.();
  throw new Error(fault.how === 'full' ? 'ENOSPC (No space left on device)' : 'The app was killed');
}

wipeDisk();

module.exports = {
  documentFolder,
  cacheFolder,
  wipeDisk,
  breakDisk,
  mendDisk,
  changeDisk,
  countDiskChanges: () => changeCount,
};
