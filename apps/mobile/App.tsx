import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { endSessionOfEarlierInstall } from 'src/account/reinstall';
import { CrashGuard, TapGuard, ToastHost } from 'src/components/common';
import { buildSettings } from 'src/config/buildSettings';
import { startCrashReports } from 'src/device/crashReports';
import {
  useAccountLanguage,
  useConnectionWatch,
  useLeftSessions,
  usePhoneLanguage,
  useSupplierRefresh,
} from 'src/hooks';
import AppNavigation from 'src/routes';
import { restoreSession } from 'src/stores/session';
import { restoreSupplier } from 'src/stores/supplier';
import { paletteStyles, usePalette } from 'src/theme';

startCrashReports(buildSettings.sentryDsn);

async function restoreFromDevice() {
  await restoreSession();
  await endSessionOfEarlierInstall();
  restoreSupplier();
}

const Restored = () => {
  useSupplierRefresh();
  useLeftSessions();
  useAccountLanguage();
  return <AppNavigation />;
};

/** Shows only the page colour until the stored session is known, so the wrong screen never flashes. */
const App = () => {
  const styles = useStyles();
  const { dark } = usePalette();
  const [restored, setRestored] = useState(false);
  useConnectionWatch();
  usePhoneLanguage();
  useEffect(() => {
    void restoreFromDevice().then(() => setRestored(true));
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <CrashGuard>{restored && <Restored />}</CrashGuard>
        <ToastHost />
        <TapGuard />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const useStyles = paletteStyles(palette => ({
  root: { flex: 1, backgroundColor: palette.page },
}));

export default App;
