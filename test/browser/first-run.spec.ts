import { expect } from '@playwright/test';
import mysql from 'mysql2/promise';
import { test } from './phones';

async function storedSessionsOf(contact, databaseUrl) {
  const connection = await mysql.createConnection(databaseUrl);
  const [rows] = await connection.query(
    `SELECT title, ROUND(distance_m, -1) AS distanceM
     FROM sessions JOIN users ON users.id = sessions.user_id WHERE contact = ?`,
    [contact],
  );
  await connection.end();
  return rows;
}

test('a newcomer signs up, saves a run offline, and it reaches MySQL', async ({ dev, phoneOf }) => {
  const { page, app, button, field } = await phoneOf('ada@example.com');
  await field('Display name').fill('Ada');
  await button('Finish').click();

  await page.getByLabel('Offline').check();
  await button('Start').click();
  await button('Start run').click();
  await button('Allow background location').click();
  await expect(app.getByText('Good GPS')).toBeVisible();
  await page.getByRole('button', { name: 'Cover now' }).click();
  await button('Finish').hover();
  await page.mouse.down();
  await field('Title').fill('First run');
  await page.mouse.up();
  await button('Save').click();
  await expect(app.getByText('Awaiting sync')).toBeVisible();

  await page.getByLabel('Offline').uncheck();
  await expect(app.getByText('Awaiting sync')).toBeHidden();
  expect(await storedSessionsOf('ada@example.com', dev.databaseUrl)).toEqual([
    { title: 'First run', distanceM: 1000 },
  ]);
});
