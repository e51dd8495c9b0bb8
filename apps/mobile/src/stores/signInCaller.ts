import { storedRecord } from 'src/utils/records';
import { newRequestId } from 'src/utils/requestId';

const saved = storedRecord<string>('signInCaller');

/**
 * Tells this phone's codes and wrong tries from a stranger's, whatever its
 * address. It is stored, so that a relaunch does not end the wait after five.
 */
export function signInCallerId(): string {
  const id = saved.read() ?? newRequestId();
  saved.write(id);
  return id;
}

export const forgetSignInCaller = () => saved.erase();
