import { expect, test } from 'vitest';
import { readSettings } from './settings.config';

const required = {
  DATABASE_URL: 'mysql://wayfellow:secret@db:3306/wayfellow',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Wayfellow <hello@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://example.com/',
};

test.each(Object.keys(required))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...required, [name]: undefined })).toThrow(`${name}: must be`);
});

test('a database address needs the name of a database', () => {
  expect(() => readSettings({ ...required, DATABASE_URL: 'mysql://db:3306' })).toThrow(
    /database's name/,
  );
});

test('a blank setting counts as unset', () => {
  expect(readSettings({ ...required, PORT: ' ', SMS_GATEWAY_URL: '' }).PORT).toBe(3000);
});

test('the public address loses its last slash', () => {
  expect(readSettings(required).PUBLIC_URL).toBe('https://example.com');
});
