// Signs a browser device in.
const PASSWORD = 'a long enough password';

/** Takes a page that shows Sign-in, as `openApp({ guest: false })` leaves it, and ends on Feed. */
async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
  // The question about a guest's work hides Feed from screen readers.
  const feed = page.getByRole('heading', { name: 'Feed', exact: true });
  await feed.or(page.getByRole('alertdialog')).first().waitFor();
}

module.exports = { PASSWORD, signIn };
