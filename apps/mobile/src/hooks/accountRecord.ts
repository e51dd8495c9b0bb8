import {
  eraseStoredRecords,
  storedRecord,
  type StoredRecord,
} from 'src/utils/records';
import { currentSession, eraseAtSignOut } from './useSession';

const PREFIX = 'account/';

eraseAtSignOut(() => eraseStoredRecords(PREFIX));

/** An MMKV record of the signed-in account, erased at sign-out. A guest's is never written. */
export function accountRecord<Value>(
  name: string,
  version: number,
): StoredRecord<Value> {
  function record() {
    const session = currentSession();
    return (
      session &&
      storedRecord<Value>(`${PREFIX}${session.user.id}/${name}`, version)
    );
  }
  return {
    read: () => record()?.read() ?? null,
    write: value => record()?.write(value),
    erase: () => record()?.erase(),
  };
}
