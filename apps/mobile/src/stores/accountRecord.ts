import type { RecordFormat } from 'src/utils/recordFormat';
import {
  eraseStoredRecords,
  storedRecord,
  type StoredRecord,
  storedRecordNames,
} from 'src/utils/records';
import { currentSession } from './session';

const PREFIX = 'account/';

export const eraseAccountRecords = () => eraseStoredRecords(PREFIX);

export const hasRecordsOf = (accountId: string) =>
  storedRecordNames(`${PREFIX}${accountId}/`).length > 0;

/** Says whose data the keychain holds, before any reply has been cached. */
export const noteAccount = (accountId: string) =>
  storedRecord<true>(`${PREFIX}${accountId}/noted`).write(true);

/** An MMKV record of the signed-in account, erased at sign-out. A guest's is never written. */
export function accountRecord<Value>(
  name: string,
  format?: RecordFormat<Value>,
): StoredRecord<Value> {
  function record() {
    const session = currentSession();
    return (
      session &&
      storedRecord<Value>(`${PREFIX}${session.user.id}/${name}`, format)
    );
  }
  return {
    read: () => record()?.read() ?? null,
    write: value => record()?.write(value),
    erase: () => record()?.erase(),
  };
}
