import type { Fix } from '@wayfellow/core';
import { expect, test } from 'vitest';
import type { Device } from '@/device/device';
import { createTestPhone } from '../support/phone';

const NO_SERVER = 'http://127.0.0.1:0';

function createProbe(device: Device) {
  const fixes: Fix[] = [];
  return { device, fixes, onFixes: (batch: Fix[]) => fixes.push(...batch), close() {} };
}

test('a relaunch finds what was stored before the kill, and nothing written after it', async () => {
  const phone = await createTestPhone(NO_SERVER);
  const killed = phone.launch(createProbe).device.openDatabase('notes');
  killed.exec("CREATE TABLE notes (text); INSERT INTO notes VALUES ('before')");

  const relaunched = phone.launch(createProbe).device.openDatabase('notes');
  killed.run("INSERT INTO notes VALUES ('after')");

  expect(relaunched.all('SELECT text FROM notes')).toEqual([{ text: 'before' }]);
});

test('fixes arrive only while the location task runs', async () => {
  const phone = await createTestPhone(NO_SERVER);
  const { device, fixes } = phone.launch(createProbe);

  phone.travel({ distanceM: 30, seconds: 10 });
  await device.location.start({ title: 'Recording', body: 'A run' });
  phone.travel({ distanceM: 9, seconds: 3 });

  expect(fixes).toHaveLength(4);
});

test('going offline during a request loses its reply', async () => {
  const phone = await createTestPhone(NO_SERVER, {
    async fetch() {
      phone.set({ isOnline: false });
      return new Response();
    },
  });
  const { network } = phone.launch(createProbe).device;

  await expect(network.fetch(NO_SERVER)).rejects.toThrow('Network request failed');
});
