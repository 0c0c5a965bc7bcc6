// The browser's twin of redrawPhoto.js. An <img> is upright whatever its EXIF says.

export async function redrawPhoto(uri, { fittedSize, format, quality }) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const size = fittedSize({ width: image.naturalWidth, height: image.naturalHeight });
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, `image/${format}`, quality));
  return new Uint8Array(await blob.arrayBuffer());
}
