import { getGenericPassword } from 'react-native-keychain';
import { changeMeterData } from '../src/account/meterData';
import { signOut, startSession } from '../src/account/signInAndOut';
import { heldDraft, saveDraft } from '../src/complaints/drafts';
import { putReceipt } from '../src/stores/receiptStore';
import { secretRecord } from '../src/stores/secretRecord';
import { heldSyncData, restoreSyncData } from '../src/stores/syncDataStore';
import { storedRecord } from '../src/utils/records';
import { keychainEntries } from './fixtures/libraries/keychain';
import { mmkvEntries } from './fixtures/libraries/mmkv';
import { forgetMemory } from './fixtures/libraries/zustand';
import { aToken, USER } from './fixtures/standIn';

const VERSION_2 = { migrations: [word => [word]] };
const VERSION_3 = {
  migrations: [...VERSION_2.migrations, words => ({ words })],
};

const secretText = name =>
  keychainEntries.get(`smart-gas-meter.${name}`)?.password;
const putSecretText = (name, password) =>
  keychainEntries.set(`smart-gas-meter.${name}`, { password });
const whileLocked = work =>
  getGenericPassword.withImplementation(
    () => Promise.reject(new Error('Locked')),
    work,
  );

describe.each([
  [
    'MMKV',
    storedRecord,
    name => mmkvEntries.get(name),
    (name, text) => mmkvEntries.set(name, text),
  ],
  ['the keychain', secretRecord, secretText, putSecretText],
])('a record in %s', (_place, record, textOf, putText) => {
  test.each([
    [{}, 'gas'],
    [VERSION_2, ['gas']],
    [VERSION_3, { words: ['gas'] }],
  ])('takes only the steps that it has missed (%#)', async (format, value) => {
    await record('note', format).write(value);
    expect(await record('note', VERSION_3).read()).toEqual({ words: ['gas'] });
  });

  test.each([
    '{"version":3,"value":"newer"}',
    '{"version":1,"val',
    '{"version":1,"value":7}',
    '{"version":0,"value":"gas"}',
    '{"version":2}',
    'null',
  ])('goes on working beside %s, and leaves it untouched', async text => {
    const note = record('note', { migrations: [word => word.trim()] });
    putText('note', text);
    expect(await note.read()).toBeNull();
    await note.write('fresh');
    expect(await note.read()).toBe('fresh');
    await note.write(null);
    expect(await note.read()).toBeNull();
    expect(textOf('note')).toBe(text);
  });

  test('is whole again after a step back to an older release', async () => {
    const newer = record('note', {
      ...VERSION_2,
      join: (earlier, later) => [...earlier, ...later],
    });
    await newer.write(['before']);
    await record('note').write('during');
    expect(await newer.read()).toEqual(['before', 'during']);
    await newer.write(['after']);
    expect(await newer.read()).toEqual(['after']);
  });
});

test('a keychain that fails to read is not written to', async () => {
  const note = secretRecord('note');
  await note.write('kept');
  await whileLocked(() =>
    expect(note.write('other')).rejects.toThrow('Locked'),
  );
  expect(await note.read()).toBe('kept');
});

describe("an account's token and draft, and a guest's token", () => {
  const signInAs = id => startSession({ token: id, user: { ...USER, id } });

  const keepToken = (token, ofAccount = true) =>
    changeMeterData(token.meterId, data => ({
      ...data,
      ofAccount,
      tokens: [token],
    }));

  async function tokensAfterRestart() {
    forgetMemory();
    await restoreSyncData();
    return heldSyncData().flatMap(data => data.tokens.map(({ id }) => id));
  }

  beforeEach(async () => {
    await signInAs('first');
    saveDraft({ id: 'draft', description: 'No gas', photos: [] });
    await keepToken(aToken(1));
    await putReceipt({
      request: { requestId: 'guest', meterId: 'meter-2', guest: true },
    });
    await keepToken(aToken(2, { meterId: 'meter-2' }), false);
  });

  test("a sign-out with the keychain locked keeps only the guest's", async () => {
    await whileLocked(async () => {
      forgetMemory();
      await signInAs('first');
      await signOut();
    });
    expect(await tokensAfterRestart()).toEqual(['token-2']);
  });

  test("a sign-out in a release too old to read them keeps only the guest's", async () => {
    const text = secretText('carried');
    putSecretText(
      'carried',
      JSON.stringify({ ...JSON.parse(text), version: 999 }),
    );
    forgetMemory();
    await signInAs('first');
    await signOut();
    await signInAs('second');
    await keepToken(aToken(3));
    putSecretText('carried', text);
    expect(await tokensAfterRestart()).toEqual(['token-2', 'token-3']);
  });

  test.each([
    ['first', 'No gas', ['token-1', 'token-2']],
    ['second', undefined, ['token-2']],
  ])(
    'after a damaged session, the %s account finds only what is its own',
    async (id, description, tokenIds) => {
      putSecretText('session', '{"vers');
      forgetMemory();
      await signInAs(id);
      expect(heldDraft('draft')?.description).toBe(description);
      expect(await tokensAfterRestart()).toEqual(tokenIds);
    },
  );
});
