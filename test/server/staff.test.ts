import { readFile } from 'node:fs/promises';
import mysql from 'mysql2/promise';
import { expect, onTestFinished, test } from 'vitest';
import { chatOfTwo, postMessage, readMessages } from '../support/chat';
import { eventFields } from '../support/events';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();
const manual = await readFile(new URL('../../docs/staff.md', import.meta.url), 'utf8');

/** Runs the SQL under a heading, with `value` in its SET. Resolves to the last statement's result. */
async function follow(heading, value = '') {
  const section = manual.split(/^## /m).find((text) => text.startsWith(heading));
  const [, recipe] = section.match(/```sql(.+?)```/s);
  const connection = await mysql.createConnection(server.backend.settings.DATABASE_URL);
  onTestFinished(() => connection.end());

  let result;
  for (const statement of recipe.match(/[^;]+;/g)) {
    [result] = await connection.query(statement.replace(/(SET @\w+ =) '.*'/, `$1 '${value}'`));
  }
  return result;
}

async function report(user, targetType, targetId = null) {
  return (await user.post('/reports', { targetType, targetId, text: 'Please look' })).body;
}

async function guideIds() {
  const reader = await server.signUp();
  return (await reader.get('/guides')).body.items.map(({ id }) => id);
}

test('the review shows who reported what', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  const message = await postMessage(ben, group, 'Buy my shoes 👟');
  await report(ana, 'message', message.id);
  await report(ana, 'user', ben.id);
  await report(ana, 'group', group.id);
  await report(ana, 'other');

  const rows = (await follow('Review reports')).filter(({ contact }) => contact === ana.contact);

  expect(Object.fromEntries(rows.map((row) => [row.target_type, row.target]))).toEqual({
    message: 'Buy my shoes 👟',
    user: 'Ben',
    group: group.name,
    other: null,
  });
});

test('a message is read with the five on each side of it', async () => {
  const { ana, group } = await chatOfTwo(server);
  const messages = [];
  for (const letter of 'abcdefghijklm') messages.push(await postMessage(ana, group, letter));

  const rows = await follow('Read a message in context', messages[6].id);

  expect(rows.map(({ text }) => text).join('')).toBe('bcdefghijkl');
});

test('members can no longer read a hidden message', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  const message = await postMessage(ben, group, 'Buy my shoes');

  await follow('Hide a message', message.id);

  expect(await readMessages(ana, group)).toMatchObject([{ hidden: true, text: '' }]);
});

test('the reporter sees that their report is closed', async () => {
  const ana = await server.signUp();
  const { id } = await report(ana, 'other');

  await follow('Close a report', id);

  expect((await ana.get('/reports')).body.items).toMatchObject([{ id, status: 'closed' }]);
});

test('a closed report leaves the review', async () => {
  const { id } = await report(await server.signUp(), 'other');

  await follow('Close a report', id);

  expect((await follow('Review reports')).map((row) => row.id)).not.toContain(id);
});

test('the organiser flag lets someone create an event, however their address was typed', async () => {
  const olga = await server.signUp();

  await follow('Grant the organiser flag', ` ${olga.contact.toUpperCase()} `);

  expect((await olga.post('/events', eventFields(server))).status).toBe(200);
});

test('a drafted guide is not served', async () => {
  await follow('Draft a guide', 'only-a-draft');

  expect(await guideIds()).not.toContain('only-a-draft');
});

test('a published guide is served', async () => {
  await follow('Draft a guide', 'evening-stroll');

  await follow('Publish a guide', 'evening-stroll');

  expect(await guideIds()).toContain('evening-stroll');
});
