import { isDenial, type SyncProblem } from 'src/sync/meterLink';
import { showToast } from 'src/utils/toast';

const pointToSwitches = async () =>
  showToast('In this preview, use the switches beside the phone.', 'notice');

export const settingsLinkFor = (problem: SyncProblem) =>
  isDenial(problem) ? pointToSwitches : null;
