import { createStore } from 'zustand';
import type { PermissionHistory } from 'src/types/radio';
import { storedRecord } from 'src/utils/records';
import { currentSession } from './session';

const askedBefore = storedRecord<true>('bluetoothAsked');
const askedSinceLaunch = createStore(() => false);

export const permissionHistory: PermissionHistory = {
  wasAsked: () => askedSinceLaunch.getState() || askedBefore.read() !== null,
  noteAsked() {
    askedSinceLaunch.setState(true, true);
    // A guest leaves nothing on the phone, so theirs lasts only for this launch.
    if (currentSession()) askedBefore.write(true);
  },
};

export const erasePermissionHistory = () => askedBefore.erase();
