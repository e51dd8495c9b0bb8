import { eraseSecret, readSecret, writeSecret } from 'src/device/keychain';
import {
  copyKey,
  encodeRecord,
  joinCopies,
  openCopies,
  type RecordFormat,
} from 'src/utils/recordFormat';
import { storedRecord } from 'src/utils/records';
import { createTurns } from 'src/utils/turns';

interface SecretFormat<Value> extends RecordFormat<Value> {
  /** What outlives a sign-out; null if nothing does. */
  guestPart?: (value: Value) => Value | null;
}

/**
 * A record in the keychain. Calls run in the order made, and reject if the
 * keychain fails. Every write reads first, so a failed read overwrites nothing.
 */
export function secretRecord<Value>(
  name: string,
  { guestPart = () => null, ...format }: SecretFormat<Value> = {},
) {
  /** The keys that a sign-out could not read. The account's part of them is never given out. */
  const signedOut = storedRecord<string[] | 'all'>(`signedOut/${name}`);
  function isSignedOut(key: string) {
    const keys = signedOut.read() ?? [];
    return keys === 'all' || keys.some(marked => marked === key);
  }

  const inTurn = createTurns();

  async function textsFrom(position: number): Promise<string[]> {
    const text = await readSecret(copyKey(name, position));
    return text === undefined ? [] : [text, ...(await textsFrom(position + 1))];
  }

  async function open() {
    const copies = openCopies(name, format, await textsFrom(0));
    const values = copies.readable
      .map(({ key, value }) => (isSignedOut(key) ? guestPart(value) : value))
      .filter((value): value is Value => value !== null);
    return { ...copies, value: joinCopies(format, values) };
  }

  async function update(change: (value: Value | null) => Value | null) {
    const { value, keyToWrite, spareKeys, unreadableKeys } = await open();
    const changed = change(value);
    if (changed !== null)
      await writeSecret(keyToWrite, encodeRecord(format, changed));
    const stillSignedOut = unreadableKeys.filter(isSignedOut);
    for (const key of spareKeys) await eraseSecret(key);
    if (changed === null) await eraseSecret(keyToWrite);
    if (stillSignedOut.length > 0) signedOut.write(stillSignedOut);
    else signedOut.erase();
  }

  return {
    read: () => inTurn(async () => (await open()).value),
    /** Null erases what can be read. */
    write: (value: Value | null) => inTurn(() => update(() => value)),
    /** Reads, changes and writes with no other call between. */
    update: (change: (value: Value | null) => Value | null) =>
      inTurn(() => update(change)),
    eraseAccountPart: () =>
      inTurn(() => {
        signedOut.write('all');
        return update(value => value);
      }),
    /** Erases every copy, readable or not. */
    destroy: () =>
      inTurn(async () => {
        await eraseSecret(name);
        for (let last = (await textsFrom(1)).length; last > 0; last--)
          await eraseSecret(copyKey(name, last));
      }),
  };
}
