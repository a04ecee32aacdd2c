/** Signs in on the browser build with the code that `server` received over SMTP. */
export async function submitSignInCode(page, server, email) {
  await page.goto(server.publicUrl);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await codeField.waitFor({ state: 'detached' });
}

/** Signs in for the first time in this browser context, and declines the passkey offer. */
export async function signInWithBrowser(page, server, email) {
  await submitSignInCode(page, server, email);
  await page.getByRole('button', { name: 'Not now' }).click();
}
