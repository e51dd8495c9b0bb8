import NetInfo from '@react-native-community/netinfo';
import { buildSettings } from 'src/config/buildSettings';

/** Tells whether our server can be reached, now and at each change. Returns how to stop. */
export function watchConnection(listener: (online: boolean) => void) {
  NetInfo.configure({
    reachabilityUrl: `${buildSettings.serverUrl}/health`,
    reachabilityMethod: 'GET',
    // Any answer will do: an unwell server is a fault to show, not a lost connection.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
