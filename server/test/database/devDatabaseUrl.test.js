import assert from 'node:assert/strict';
import {userInfo} from 'node:os';
import {test} from 'node:test';
import pg from 'pg';
import {getDevDatabaseUrl} from '../../dev/database.js';

for (const [databaseUrl, expectedUser] of [
  ['postgresql://localhost/stepwright', userInfo().username],
  ['postgresql:///stepwright?host=/var/run/postgresql', userInfo().username],
  ['postgresql://author:secret@localhost/stepwright', 'author'],
  ['postgresql://localhost/stepwright?user=author', 'author'],
]) {
  test(`names a user for ${databaseUrl} when USER is unset`, (context) => {
    const defaultUser = pg.defaults.user;
    pg.defaults.user = undefined;
    context.after(() => (pg.defaults.user = defaultUser));

    const client = new pg.Client(getDevDatabaseUrl({DATABASE_URL: databaseUrl}));

    assert.equal(client.user, expectedUser);
  });
}
