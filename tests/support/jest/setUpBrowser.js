// Closes what a browser test opened. An error in the page's console fails the test.
const { closeApps, closeBrowser } = require('../browser');

afterEach(closeApps);
afterAll(closeBrowser);
