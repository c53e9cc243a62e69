import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {openTestDatabase} from '../testkit/database.js';
import {builtOnce} from './builtOnce.js';
import {queryBuilder} from './database.js';

test('a mistyped name throws, and null is a value', async t => {
  const {pool, close} = await openTestDatabase();
  t.after(close);
  const ctx = {db: queryBuilder(pool)};
  const echo = builtOnce((_, {word}) => sql`select ${word}::text as word`);
  assert.deepEqual(await echo(ctx, {word: '봄'}), [{word: '봄'}]);
  assert.deepEqual(await echo(ctx, {word: null}), [{word: null}]);
  await assert.rejects(echo(ctx, {wrod: '봄'}), /needs "word"/);
});
