// Lets background work (saving, encoding, syncing) keep out of the way of a stroke.

let lifted = null;
let announceLift;

export function penWentDown() {
  lifted ??= new Promise((resolve) => {
    announceLift = resolve;
  });
}

export function penWentUp() {
  if (!lifted) return;
  lifted = null;
  announceLift();
}

export async function whenPenIsUp() {
  while (lifted) await lifted;
}

export const isPenDown = () => lifted !== null;
