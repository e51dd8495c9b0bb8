import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { RechargeMeter, RouteParams } from 'src/types/routes';

/** Opens Bluetooth Sync for a meter, if the phone knows how to find it. */
export function useOpenSync({
  meterId,
  serial,
  bleId,
  currency,
}: RechargeMeter) {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  if (bleId === null) return undefined;
  return () =>
    navigation.navigate('BluetoothSync', { meterId, serial, bleId, currency });
}
