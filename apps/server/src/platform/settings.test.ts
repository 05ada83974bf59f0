import { expect, it } from 'vitest';
import { readSettings } from './settings';

it.each([
  ['PORT', '80.5'],
  ['PUBLIC_URL', 'network.example.org'],
  ['PUBLIC_URL', 'https://example.org/network'],
  ['DATABASE_URL', 'mysql://user:secret@host/network'],
  ['TRUSTED_PROXIES', '127.0.0.1, nginx'],
  ['LIMIT_SCALE', '0'],
])('names %s once when it is %s, without repeating the value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*secret).*$`));
});

it('takes an empty value as unset, and keeps backups in the data folder unless told', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '', DATA_DIR: '/srv/network' })).toMatchObject({
    port: 3000,
    databaseUrl: undefined,
    backupDir: '/srv/network/backups',
  });
});
