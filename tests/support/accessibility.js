// Checks what a page shows against WCAG 2.2 AA.
const axe = require('axe-core');

const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Resolves to one line for each fault, so a sound screen gives an empty list. */
async function findAccessibilityFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    STANDARDS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

module.exports = { findAccessibilityFaults };
