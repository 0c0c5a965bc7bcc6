// The browser's twin of photoCopies.js. The picker holds a file in memory under its address.

export const readPicked = async (asset) => new Uint8Array(await asset.file.arrayBuffer());

export const releasePhoto = (uri) => URL.revokeObjectURL(uri);
