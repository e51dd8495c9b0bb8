import { Linking } from 'react-native';

/** The phone's page for this app, where a refused permission can be given. */
export const openAppSettings = () => Linking.openSettings();
