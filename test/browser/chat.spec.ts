import { expect } from '@playwright/test';
import { test } from './phones';

async function openClubChat({ page, app, button, field }) {
  await app.getByRole('tab', { name: 'Groups' }).click();
  await button(/^Holyrood Harriers/).click();

  return {
    page,
    text: (words) => app.getByText(words, { exact: true }),
    async say(words) {
      await field('Message').fill(words);
      await button('Send').click();
    },
  };
}

test('two members chat live, and miss nothing while one is offline', async ({ phoneOf }) => {
  const maya = await openClubChat(await phoneOf('maya@wayfellow.test'));
  const tom = await openClubChat(await phoneOf('tom@wayfellow.test'));

  await maya.say('Hills tonight?');
  await expect(tom.text('Hills tonight?')).toBeVisible();

  await tom.page.getByLabel('Offline').check();
  await tom.say('Only if there is cake');
  await maya.say('Meet at six');
  await expect(tom.text('Waiting to send')).toBeVisible();
  await tom.page.getByLabel('Offline').uncheck();

  for (const phone of [maya, tom]) {
    await expect(phone.text('Only if there is cake')).toHaveCount(1);
    await expect(phone.text('Meet at six')).toHaveCount(1);
  }
});
