// Fingers and a pen in Chromium. Points are `{ x, y }` in the page's CSS pixels.
const sessions = new WeakMap();

/** The page's DevTools session. Touches that belong together must go through the same one. */
function devToolsOf(page) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page);
}

/** Sends one touch event. A finger's id is its place in the list, unless it has an `id`. */
async function touch(page, type, fingers = [], timestamp) {
  const touchPoints = fingers.map((finger, id) => ({ id, ...finger }));
  await (await devToolsOf(page)).send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
}

/** Sends one pen event: mousePressed, mouseMoved or mouseReleased. */
async function pen(page, type, { x, y, pressure = 0.5, tiltX = 0, tiltY = 0 }) {
  const isDown = type !== 'mouseReleased';
  const contact = { buttons: Number(isDown), force: isDown ? pressure : 0, tiltX, tiltY };
  const event = { type, x, y, pointerType: 'pen', button: 'left', clickCount: 1, ...contact };
  await (await devToolsOf(page)).send('Input.dispatchMouseEvent', event);
}

/** Points from one point to another. Every number that they carry, pressure too, is blended. */
function line(from, to, steps = 12) {
  return Array.from({ length: steps + 1 }, (_, step) =>
    Object.fromEntries(
      Object.entries(from).map(([key, start]) => [
        key,
        start + (((to[key] ?? start) - start) * step) / steps,
      ]),
    ),
  );
}

async function centreOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each path, all in step. */
async function moveFingers(page, paths) {
  for (const step of paths[0].keys()) {
    const fingers = paths.map((path) => path[step]);
    await touch(page, step === 0 ? 'touchStart' : 'touchMove', fingers);
  }
  await touch(page, 'touchEnd');
}

const fingerStroke = (page, points) => moveFingers(page, [points]);

/** Each point may also carry `pressure` from 0 to 1, and `tiltX` and `tiltY` in degrees. */
async function penStroke(page, [first, ...rest]) {
  await pen(page, 'mousePressed', first);
  for (const point of rest) await pen(page, 'mouseMoved', point);
  await pen(page, 'mouseReleased', rest.at(-1) ?? first);
}

/** The events carry their own times, so the tap is short however busy the machine is. */
async function tapWithFingers(page, { x, y }, count) {
  const fingers = Array.from({ length: count }, (_, i) => ({
    x: x + 50 * i - 25 * (count - 1),
    y,
  }));
  const seconds = Date.now() / 1000;
  await Promise.all([
    touch(page, 'touchStart', fingers, seconds - 0.06),
    touch(page, 'touchEnd', [], seconds),
  ]);
}

/** Two fingers go from one gap to another about a centre, which may move to `endCentre`. */
function pinch(page, centre, { fromGap, toGap, endCentre = centre }) {
  const pathAt = (side) =>
    line(
      { x: centre.x + (side * fromGap) / 2, y: centre.y },
      { x: endCentre.x + (side * toGap) / 2, y: endCentre.y },
    );
  return moveFingers(page, [pathAt(-1), pathAt(1)]);
}

async function longPress(locator, holdMs = 900) {
  const page = locator.page();
  await touch(page, 'touchStart', [await centreOf(locator)]);
  // Waiting on the page's own timer lets its long-press timer fire first.
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdMs);
  await touch(page, 'touchEnd');
}

module.exports = {
  devToolsOf,
  touch,
  pen,
  line,
  centreOf,
  fingerStroke,
  penStroke,
  tapWithFingers,
  pinch,
  longPress,
};
