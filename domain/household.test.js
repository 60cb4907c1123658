import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memberFormSchema, memberIdsToOffer } from './household.js';

test('a name is tidied, and must tell its person from the others', () => {
  const read = name => {
    const { data, error } = memberFormSchema(['Мария']).safeParse({ name });
    return data?.name ?? error.issues[0].message;
  };
  assert.equal(read('  баба   Мария '), 'баба Мария');
  assert.equal(read(' МАРИЯ'), 'household.errors.taken');
  assert.equal(read('  '), 'household.errors.empty');
  assert.equal(read('я'.repeat(41)), 'household.errors.long');
});

test('someone removed or unknown is offered only while they have records', () => {
  const members = [
    { id: 'm', name: 'Мария', isRemoved: false },
    { id: 'g', name: 'Георги', isRemoved: true },
    { id: 'a', name: 'Ана', isRemoved: false },
  ];
  assert.deepEqual(memberIdsToOffer(members, ['m']), [null, 'a', 'm']);
  assert.deepEqual(memberIdsToOffer(members, ['g', null, 'lost']), [
    null,
    'a',
    'm',
    'g',
    'lost',
  ]);
});
