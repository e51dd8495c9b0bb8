import { flashMessage } from 'src/utils/toast';

export const openAppSettings = async () =>
  flashMessage('In this preview, use the switches beside the phone.', 'notice');
