import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compact } from '../../../scripts/notices/licences.js';
import { worksOnPhones } from '../../../scripts/notices/phoneApp.js';
import { readJson, sortedSet } from './tools.mjs';

const stored = readJson('src/assets/notices.json');
const works = await worksOnPhones();

const wordsOf = text => text.match(/\S+/g).join(' ');

test("the app's notices are current", () => {
  assert.deepEqual(stored, compact(works), 'Run `npm run notices`');
});

test('they name the font and every dependency, and no build tool', () => {
  const named = stored.works.map(({ name }) => name);
  const libraries = Object.keys(readJson('package.json').dependencies).filter(
    name => !name.startsWith('@smart-gas-meter/'),
  );
  for (const name of ['Poppins', 'scheduler', ...libraries])
    assert.ok(named.includes(name), name);
  for (const name of ['metro', '@babel/core', 'react-native-web'])
    assert.ok(!named.includes(name), name);
});

test('each licence can be put together again, word for word', () => {
  assert.deepEqual(
    sortedSet(
      stored.works.map(({ name, heading, terms }) =>
        wordsOf(`${name} ${heading} ${stored.terms[terms]}`),
      ),
    ),
    sortedSet(works.map(({ name, text }) => wordsOf(`${name} ${text}`))),
  );
});
