// The page round the screens: loading, tabs, sheets, keys and the browser's back button.
const { findAccessibilityFaults } = require('../support/accessibility');
const { VIEWPORTS, openApp, waitForApp } = require('../support/browser');
const { eventually } = require('../support/eventually');

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openSheet(page) {
  await button(page, 'Custom size').click();
  const sheet = page.getByRole('dialog', { name: 'Size and paper' });
  await sheet.waitFor();
  return sheet;
}

test('a guest lands on Drafts, and every tab is accessible and large enough', async () => {
  const page = await openApp();
  expect(await page.title()).toBe('Social Drawing');
  await page.getByRole('tab', { name: 'Drafts', selected: true }).waitFor();

  for (const name of ['Feed', 'Search', 'Challenges', 'Forum', 'Drafts']) {
    const tab = page.getByRole('tab', { name });
    const { width, height } = await tab.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await tab.tap();
    await page.getByRole('heading', { name, exact: true }).waitFor();
    expect(await findAccessibilityFaults(page)).toEqual([]);
  }
});

test('the app loads everything from its own server, and the big files compressed', async () => {
  const page = await openApp();
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.reload();
  await waitForApp(page);

  const origins = new Set(responses.map((response) => new URL(response.url()).origin));
  expect([...origins]).toEqual([new URL(page.url()).origin]);
  const script = responses.find((response) => response.url().endsWith('.js'));
  expect(script.headers()['content-encoding']).toMatch(/br|gzip/);
});

test('a page that cannot load Skia says so and offers another try', async () => {
  const page = await openApp({ allowedErrors: [/wasm|fetch|ERR_FAILED|ArrayBuffer/i] });
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await page.reload();
  const retry = page.getByRole('link', { name: 'try again' });
  await retry.waitFor();

  await page.unrouteAll();
  await retry.click();
  await waitForApp(page);
  expect(await retry.count()).toBe(0);
});

test('a sheet sits at the bottom of an upright phone and at the side of a tablet', async () => {
  const page = await openApp();
  const close = (await openSheet(page)).getByRole('button', { name: 'Close' });
  expect((await close.boundingBox()).x).toBeLessThan(20);
  expect((await close.boundingBox()).y).toBeGreaterThan(60);

  await page.setViewportSize(VIEWPORTS.tablet);
  await eventually(async () => expect((await close.boundingBox()).x).toBeGreaterThan(600));
  expect((await close.boundingBox()).y).toBeLessThan(20);
});

test('a sheet keeps the focus until Escape closes it, and then gives it back', async () => {
  const page = await openApp();
  const sheet = await openSheet(page);
  for (const key of [...Array(25).fill('Tab'), ...Array(25).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    expect(await sheet.evaluate((node) => node.contains(document.activeElement))).toBe(true);
  }

  await sheet.getByLabel('Width').focus();
  await page.keyboard.press('Escape');
  await sheet.waitFor({ state: 'detached' });
  expect(await page.locator(':focus').getAttribute('aria-label')).toBe('Custom size');
});

test("the browser's back button goes back inside the app", async () => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Forum' }).tap();
  await page.waitForFunction(() => history.state?.inApp);
  await page.goBack();
  await page.getByRole('tab', { name: 'Drafts', selected: true }).waitFor();
  expect(page.url()).toMatch(/^http/);
});
