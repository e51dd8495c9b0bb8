import MeterTokens from 'src/components/screens/SignedIn/MeterTokens';
import BluetoothSync from 'src/components/screens/TopUp/BluetoothSync';
import { useBackgroundSync } from 'src/hooks';
import { type FeatureScreens, Stack } from './stack';

export const bluetoothScreens: FeatureScreens = {
  signedIn: <Stack.Screen name="MeterTokens" component={MeterTokens} />,
  either: <Stack.Screen name="BluetoothSync" component={BluetoothSync} />,
  useBackground: useBackgroundSync,
};
