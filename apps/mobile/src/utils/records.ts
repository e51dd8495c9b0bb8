import { createMMKV } from 'react-native-mmkv';
import { eraseSecret, readSecret, writeSecret } from 'src/device/keychain';

/** Every record names its version, so that a later release knows what it is reading. */
interface Envelope<Value> {
  version: number;
  value: Value;
}

const seal = <Value>(version: number, value: Value) =>
  JSON.stringify({ version, value } satisfies Envelope<Value>);

function unseal<Value>(version: number, text?: string): Value | null {
  if (text === undefined) return null;
  try {
    const envelope: Envelope<Value> = JSON.parse(text);
    return envelope.version === version ? envelope.value : null;
  } catch {
    return null;
  }
}

const storage = createMMKV();

export interface StoredRecord<Value> {
  read(): Value | null;
  write(value: Value): void;
  erase(): void;
}

/** A record in MMKV, which is not encrypted: nothing secret goes here. */
export function storedRecord<Value>(
  name: string,
  version: number,
): StoredRecord<Value> {
  return {
    read: () => unseal<Value>(version, storage.getString(name)),
    write: value => storage.set(name, seal(version, value)),
    erase: () => void storage.remove(name),
  };
}

export function eraseStoredRecords(namePrefix: string) {
  for (const name of storage.getAllKeys()) {
    if (name.startsWith(namePrefix)) storage.remove(name);
  }
}

/** A record in the keychain. Calls run in the order made, and reject if the keychain fails. */
export function secretRecord<Value>(name: string, version: number) {
  let lastCall: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(call: () => Promise<Result>) {
    const result = lastCall.then(call, call);
    lastCall = result;
    return result;
  }
  const read = async () => unseal<Value>(version, await readSecret(name));
  const save = (value: Value | null) =>
    value === null
      ? eraseSecret(name)
      : writeSecret(name, seal(version, value));

  return {
    read: () => inTurn(read),
    write: (value: Value) => inTurn(() => save(value)),
    erase: () => inTurn(() => save(null)),
    /** Reads, changes and writes with no other call between. Null erases. */
    update: (change: (value: Value | null) => Value | null) =>
      inTurn(async () => {
        const changed = change(await read());
        await save(changed);
        return changed;
      }),
  };
}
