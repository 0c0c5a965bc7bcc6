// The browser's twin of shareFile.js: a download.

// A browser may ask where to save before it reads the address.
const ADDRESS_LIFE_MS = 60 * 1000;

export async function shareFile({ name, bytes, mimeType }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}
