// Opens the built app in Chromium, against the real backend. One browser and one server serve a
// whole test file, and each `openApp` is a new device with nothing stored.
const { chromium } = require('playwright-core');
const { findChromium } = require('../../scripts/support/chromium');
const { startTestServer } = require('./server');

const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  landscape: { width: 740, height: 360 },
  tablet: { width: 1024, height: 768 },
};

const CHROMIUM_FLAGS = [
  '--enable-unsafe-swiftshader',
  '--use-fake-device-for-media-stream',
  '--force-color-profile=srgb',
];

const ACTION_TIMEOUT_MS = 30_000;

let startedServer;
let startedBrowser;
const pageErrors = [];

const getServer = () => (startedServer ??= startTestServer());

const getBrowser = () =>
  (startedBrowser ??= chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS }));

// Chromium logs every refused or offline API call, and tests cause those on purpose.
const isFailedApiCall = (message) =>
  message.text().startsWith('Failed to load resource') && !/\.\w+$/.test(message.location().url);

function collectErrors(context, allowedErrors) {
  const note = (text) =>
    allowedErrors.some((pattern) => pattern.test(text)) || pageErrors.push(text);
  context.on('weberror', (report) => note(report.error().stack ?? String(report.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isFailedApiCall(message)) note(message.text());
  });
}

/** Resolves once the first screen shows. Call it after `page.reload()` too. */
const waitForApp = (page) => page.getByRole('heading').first().waitFor();

/**
 * Resolves to a Playwright page. `guest: false` leaves it on Sign-in. `url` opens another server,
 * and `allowedErrors` lists patterns of console errors that the test expects. The remaining
 * options go to Playwright's `newContext`.
 */
async function openApp({ guest = true, url, allowedErrors = [], ...contextOptions } = {}) {
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  collectErrors(context, allowedErrors);
  const page = await context.newPage();
  await page.goto(url ?? (await getServer()).url);
  await waitForApp(page);
  const guestButton = page.getByRole('button', { name: 'Continue as guest' });
  if (guest && (await guestButton.isVisible())) await guestButton.click();
  return page;
}

/** Closes every device, and throws if any of them logged an error. */
async function closeApps() {
  const contexts = (await startedBrowser)?.contexts() ?? [];
  await Promise.all(contexts.map((context) => context.close()));
  const errors = pageErrors.splice(0);
  if (errors.length > 0) throw new Error(`The page logged errors:\n${errors.join('\n')}`);
}

async function closeBrowser() {
  await (await startedBrowser)?.close();
  await (await startedServer)?.close();
  startedBrowser = startedServer = undefined;
}

module.exports = { VIEWPORTS, openApp, waitForApp, getServer, closeApps, closeBrowser };
