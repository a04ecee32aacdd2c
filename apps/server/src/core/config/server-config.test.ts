import { expect, test } from 'vitest';

import { loadConfig } from './server-config.ts';

const requiredSettings = {
  DATABASE_URL: 'postgres://localhost/railhead',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Railhead <dispatch@example.com>',
  PUBLIC_URL: 'https://railhead.example.com/',
};

test.each(Object.keys(requiredSettings))('a missing %s is named', (name) => {
  expect(() => loadConfig({ ...requiredSettings, [name]: undefined })).toThrow(
    `${name} is required.`
  );
});

test('an invalid setting is named', () => {
  expect(() => loadConfig({ ...requiredSettings, PORT: 'eighty' })).toThrow(
    'PORT is invalid'
  );
});

test('an empty optional setting takes its default', () => {
  expect(loadConfig({ ...requiredSettings, PORT: '' }).PORT).toBe(3000);
});
