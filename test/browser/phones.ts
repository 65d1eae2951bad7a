import { expect } from '@playwright/test';
import { test as base } from './dev-command';

async function signIn(page, contact) {
  const app = page.frameLocator('iframe');
  const button = (name) => app.getByRole('button', { name, exact: true });
  const field = (name) => app.getByRole('textbox', { name });
  await page.getByLabel('Moving').uncheck();

  await button('Get started').click();
  await field('Email address').fill(contact);
  await button('Send code').click();
  // Until then, the latest code is someone else's.
  await expect(page.getByText(`Sent to ${contact}`)).toBeVisible();
  await field('6-digit code').fill(await page.getByLabel('Latest code').innerText());
  return { page, app, button, field };
}

/** Gives a test `phoneOf(contact)`: a new phone in the preview, on which they have typed their code. */
export const test = base.extend({
  async phoneOf({ dev }, provide) {
    const pages = [];
    await provide(async (contact) => {
      const page = await dev.openPreview();
      pages.push(page);
      return signIn(page, contact);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});
