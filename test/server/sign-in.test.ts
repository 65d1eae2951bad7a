import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiClient } from '../support/api';
import { suiteServer } from '../support/suite-server';

const MINUTE = 60_000;
const server = await suiteServer();
const emailOnly = await suiteServer({ sms: null });

const askForCode = (contact) => server.guest.post('/auth/code', { contact });
const verify = (contact, code) => server.guest.post('/auth/verify', { contact, code });

async function sentCode(contact = `${randomUUID()}@example.com`) {
  await askForCode(contact);
  const code = server.lastCodeFor(contact);
  return { contact, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function guessWrong({ contact, wrongCode }, times) {
  return Promise.all(Array.from({ length: times }, () => verify(contact, wrongCode)));
}

test('a code sent by mail signs a new user up', async () => {
  const { contact, code } = await sentCode();
  const { body } = await verify(contact, code);
  const me = await apiClient(server.url, body.token).get('/me');
  expect(me.body).toMatchObject({
    contact,
    contactType: 'email',
    verified: true,
    displayName: null,
    stepGoal: 8000,
  });
});

test('a phone number is the same however it is spaced', async () => {
  await askForCode(' +44 7400 123-456 ');
  const { body } = await verify('+447400123456', server.lastCodeFor('+447400123456'));
  expect(body.user).toMatchObject({ contact: '+447400123456', contactType: 'phone' });
});

test('an address in capitals signs in to the same account', async () => {
  const ana = await server.signUp();
  const { code } = await sentCode(ana.contact);
  const { body } = await verify(` ${ana.contact.toUpperCase()} `, code);
  expect(body.user.id).toBe(ana.id);
});

test('a known and an unknown contact get the same answers', async () => {
  const known = await sentCode((await server.signUp()).contact);
  const unknown = await sentCode();
  expect(await guessWrong(known, 1)).toEqual(await guessWrong(unknown, 1));
});

test('a malformed phone number is refused', async () => {
  expect((await askForCode('+44 12')).status).toBe(400);
});

test('a code works once', async () => {
  const { contact, code } = await sentCode();
  const replies = await Promise.all([verify(contact, code), verify(contact, code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after ten minutes', async () => {
  const { contact, code } = await sentCode();
  server.clock.advance(10 * MINUTE);
  expect((await verify(contact, code)).body.error.code).toBe('code_expired');
});

test('the right code still works after four wrong tries', async () => {
  const sent = await sentCode();
  await guessWrong(sent, 4);
  expect((await verify(sent.contact, sent.code)).status).toBe(200);
});

test('five wrong tries, even at once, lock out the right code', async () => {
  const sent = await sentCode();
  await guessWrong(sent, 5);
  expect((await verify(sent.contact, sent.code)).body.error).toEqual({
    code: 'code_locked',
    message: 'Too many wrong codes. Try again in 15 minutes.',
  });
});

test('a new code keeps the count of wrong tries', async () => {
  const first = await sentCode();
  await guessWrong(first, 4);
  const [fifth] = await guessWrong(await sentCode(first.contact), 1);
  expect(fifth.body.error.code).toBe('code_locked');
});

test('a locked contact gets no new code', async () => {
  const sent = await sentCode();
  await guessWrong(sent, 5);
  expect((await askForCode(sent.contact)).body.error.code).toBe('code_locked');
});

test('the lock lifts after fifteen minutes', async () => {
  const first = await sentCode();
  await guessWrong(first, 5);
  server.clock.advance(15 * MINUTE);
  const { contact, code } = await sentCode(first.contact);
  expect((await verify(contact, code)).status).toBe(200);
});

test('a contact gets at most five codes in a row', async () => {
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => askForCode('busy@example.com')),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

test('the database holds no code as it was sent', async () => {
  const { contact, code } = await sentCode();
  const stored = await server.db.first('SELECT * FROM sign_in_codes WHERE contact = ?', [contact]);
  expect(Object.values(stored)).not.toContain(code);
});

test('the database holds no token as it was issued', async () => {
  const { token } = await server.signUp();
  expect(JSON.stringify(await server.db.all('SELECT * FROM tokens'))).not.toContain(token);
});

test('signing out revokes the token', async () => {
  const ana = await server.signUp();
  await ana.post('/auth/sign-out');
  expect((await ana.get('/me')).status).toBe(401);
});

test('without an SMS sender the server offers email only', async () => {
  expect((await emailOnly.guest.get('/auth/methods')).body).toEqual({ phone: false });
});

test('without an SMS sender a phone number is refused with the reason', async () => {
  const { body } = await emailOnly.guest.post('/auth/code', { contact: '+447400123456' });
  expect(body.error.code).toBe('phone_unavailable');
});
