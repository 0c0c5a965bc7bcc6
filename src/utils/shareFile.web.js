// The browser's twin of shareFile.js: a download.

// A browser may ask where to save before it reads the address.
const ADDRESS_LIFE_MS = 60 * 1000;

export async function shareFile({ name, mimeType, fill }) {
  // A browser may keep blobs on disk.
  const pieces = [];
  const outcome = await fill((bytes) => pieces.push(new Blob([bytes])));
  if (outcome.refused) return outcome;
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  return outcome;
}
