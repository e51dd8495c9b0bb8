import { showToast } from 'src/utils/toast';

export const openAppSettings = async () =>
  showToast('In this preview, use the switches beside the phone.', 'notice');
