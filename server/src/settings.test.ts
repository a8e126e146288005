import { expect, test } from 'vitest';
import { readSettings } from './settings';

const VALID = {
  DATABASE_URL: 'postgres://db.example.com/tallyshift',
  SMTP_URL: 'smtps://user:secret@mail.example.com:465',
  MAIL_FROM: 'Tallyshift <time@example.com>',
  PUBLIC_URL: 'https://time.example.com',
  TRUST_PROXY: '::1, 10.0.0.0/8',
};

test('the mail settings are read as they are given, and may be left out', () => {
  expect(readSettings(VALID)).toMatchObject(VALID);
  expect(readSettings({ ...VALID, SMTP_URL: '', MAIL_FROM: '' }).SMTP_URL).toBeUndefined();
});

test.for([
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'https://user:secret@mail.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', ''],
  ['MAIL_FROM', 'Tallyshift'],
  ['PUBLIC_URL', 'time.example.com'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '2'],
])('%s=%j is refused by name, without quoting a password', ([name, value]) => {
  expect(() => readSettings({ ...VALID, [name]: value })).toThrow(
    new RegExp(`^${name} must be (?!.*secret).*$`),
  );
});
