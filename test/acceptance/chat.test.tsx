import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { decodeLine, encodeLine, metresBetween } from '@wayfellow/core';
import { fill, press } from '../support/actions';
import { launchApp, server, setPhone } from '../support/app';
import { chatOfTwo, hideMessage, postMessage, readMessages } from '../support/chat';

const HOME = { lat: 52.5, lng: 13.4 };
const LOOP = [HOME, { lat: 52.515, lng: 13.4 }, { lat: 52.515, lng: 13.42 }, HOME];

async function openChat() {
  await press('Groups');
  await press(/Dawn Patrol/);
  await screen.findByLabelText('Message');
}

/** Ana in the chat that she shares with Ben. */
async function anaInChat() {
  const chat = await chatOfTwo(server);
  await launchApp({ user: chat.ana });
  await openChat();
  return chat;
}

async function send(text) {
  await fill('Message', text);
  await press('Send');
}

const textsOnServer = async (user, group) =>
  (await readMessages(user, group)).map(({ text }) => text);

const setVerified = (user, isVerified) =>
  server.db.run('UPDATE users SET verified = ? WHERE id = ?', [isVerified, user.id]);

test('a message is counted as unread until its chat is opened', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await launchApp({ user: ana });

  await postMessage(ben, group, 'Sunday at nine?');
  await screen.findByRole('tab', { name: 'Groups', value: { text: '1 unread message' } });
  await openChat();

  expect(await screen.findByText('Sunday at nine?')).toBeOnTheScreen();
  await waitFor(async () => expect((await ana.get('/chats')).body.items[0].unread).toBe(0));
});

test('a message written offline shows as waiting, and goes once the phone is back', async () => {
  const { ben, group } = await anaInChat();
  await setPhone({ isOnline: false });

  await send('On my way');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  await setPhone({ isOnline: true });

  await screen.findByLabelText(/^You, On my way, \d+:\d+/);
  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(await textsOnServer(ben, group)).toEqual(['On my way']);
});

test('a refused message says why, and Retry sends it', async () => {
  const { ana, ben, group } = await anaInChat();
  await setVerified(ana, false);
  await send('Hello');
  expect(await screen.findByText(/^Not sent\. .*erif/)).toBeOnTheScreen();
  await setVerified(ana, true);

  await press('Retry');

  await waitFor(async () => expect(await textsOnServer(ben, group)).toEqual(['Hello']));
});

test('text past the limit is kept, and can’t be sent', async () => {
  await anaInChat();

  await fill('Message', '🏃'.repeat(1001));

  expect(screen.getByText('1 character over the limit of 1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('🏃'.repeat(1001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a message that is reported with a long press stays until staff hide it', async () => {
  const { ana, ben, group } = await anaInChat();
  const message = await postMessage(ben, group, 'Buy my pills');

  fireEvent(await screen.findByText('Buy my pills'), 'longPress');
  await press('Report message');
  await fill('What’s wrong?', 'Spam');
  await press('Send report');
  await waitFor(async () =>
    expect((await ana.get('/reports')).body.items).toMatchObject([{ targetId: message.id }]),
  );
  expect(screen.getByText('Buy my pills')).toBeOnTheScreen();

  await hideMessage(server, message);
  await press('Members');
  await press('Chat');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a screen reader’s action blocks an author, whose messages then go', async () => {
  const { ben, group } = await anaInChat();
  await postMessage(ben, group, 'Slowcoach');
  const bubble = await screen.findByLabelText(/^Ben, Slowcoach/);

  await act(async () => fireEvent(bubble, 'accessibilityAction'));
  await press('Block Ben');
  await press('Block');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('what a deleted account wrote stays, as from "Deleted user"', async () => {
  const { ana, ben, group } = await chatOfTwo(server);
  await postMessage(ben, group, 'So long');
  await ben.delete('/me');

  await launchApp({ user: ana });
  await openChat();

  expect(await screen.findByLabelText(/^Deleted user, So long/)).toBeOnTheScreen();
});

test('a route is shared with its ends hidden unless I choose otherwise', async () => {
  const { ana, ben } = await chatOfTwo(server);
  const path = `/routes/${crypto.randomUUID()}`;
  await ana.put(path, { name: 'Home loop', polyline: encodeLine(LOOP) });
  await launchApp({ user: ana });
  await openChat();

  await press('Share a route');
  await press(/Home loop/);
  await press('Attach route');
  await press('Send');
  await press(/^You, Home loop/);

  expect(await screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  const points = (await ben.get(path)).body.pieces.flatMap(decodeLine);
  expect(Math.min(...points.map((point) => metresBetween(point, HOME)))).toBeGreaterThan(199);
});
