// How tiles are drawn to the screen at a zoom.
import { using } from '../tiles/images';

// From here on an artist wants to see the pixels themselves.
const CRISP_ZOOM = 3;

export const isCrispAt = (zoom) => zoom >= CRISP_ZOOM;

// Zoomed out, one mipmap level keeps line art sharper than a mix of two.
export function drawSampled({ FilterMode, MipmapMode }, canvas, image, { x, y }, crisp, paint) {
  if (crisp) canvas.drawImageOptions(image, x, y, FilterMode.Nearest, MipmapMode.None, paint);
  else canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.Nearest, paint);
}

export const recordPicture = ({ Skia }, bounds, draw) =>
  using(Skia.PictureRecorder(), (recorder) => {
    draw(recorder.beginRecording(bounds));
    return recorder.finishRecordingAsPicture();
  });
