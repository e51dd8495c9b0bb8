import type { RecordFormat } from 'src/utils/recordFormat';
import {
  eraseStoredRecords,
  storedRecord,
  type StoredRecord,
  storedRecordNames,
} from 'src/utils/records';
import { currentSession } from './session';

const PREFIX = 'account/';

/** The one record that outlives a session that the server ends, since nobody else may have a copy. */
export const UNSENT = 'unsentComplaints';

const namesOf = (accountId?: string) =>
  storedRecordNames(accountId ? `${PREFIX}${accountId}/` : PREFIX);
const isUnsent = (name: string) => name.includes(`/${UNSENT}`);

/** Every account's, if none is named. */
export const unsentRecordNames = (accountId?: string) =>
  namesOf(accountId).filter(isUnsent);

export const eraseAccountRecords = () =>
  eraseStoredRecords(namesOf().filter(name => !isUnsent(name)));

export const hasRecordsOf = (accountId: string) =>
  !namesOf(accountId).every(isUnsent);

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
