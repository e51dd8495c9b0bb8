import { createMMKV } from 'react-native-mmkv';
import {
  copyKey,
  encodeRecord,
  joinCopies,
  openCopies,
  type RecordFormat,
} from './recordFormat';

const storage = createMMKV();

export interface StoredRecord<Value> {
  read(): Value | null;
  write(value: Value): void;
  erase(): void;
}

/** A record in MMKV, which is not encrypted: nothing secret goes here. */
export function storedRecord<Value>(
  name: string,
  format: RecordFormat<Value> = {},
): StoredRecord<Value> {
  function open() {
    const texts: string[] = [];
    for (;;) {
      const text = storage.getString(copyKey(name, texts.length));
      if (text === undefined) return openCopies(name, format, texts);
      texts.push(text);
    }
  }

  function save(value: Value | null) {
    const { keyToWrite, spareKeys } = open();
    if (value !== null) storage.set(keyToWrite, encodeRecord(format, value));
    for (const key of spareKeys) storage.remove(key);
    if (value === null) storage.remove(keyToWrite);
  }

  return {
    read: () =>
      joinCopies(
        format,
        open().readable.map(({ value }) => value),
      ),
    write: save,
    erase: () => save(null),
  };
}

export const storedRecordNames = (namePrefix: string) =>
  storage.getAllKeys().filter(name => name.startsWith(namePrefix));

/** Readable or not. */
export function eraseStoredRecords(names: string[]) {
  for (const name of names) storage.remove(name);
}
