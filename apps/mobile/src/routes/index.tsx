import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CrashGuard } from 'src/components/common';
import { useAccountId } from 'src/hooks';
import { usePalette } from 'src/theme';
import type { RootNavigation } from 'src/types/routes';
import { accountScreens } from './accountScreens';
import { bluetoothScreens } from './bluetoothScreens';
import { complaintScreens } from './complaintScreens';
import { navigationHandle } from './navigationHandle';
import { Stack } from './stack';
import { statementScreens } from './statementScreens';
import { topUpScreens } from './topUpScreens';

/** A branch opens on its first screen: Welcome, or Meters. */
const FEATURES = [
  topUpScreens,
  accountScreens,
  bluetoothScreens,
  complaintScreens,
  statementScreens,
];

const groups = (branch: 'signedOut' | 'signedIn' | 'either') =>
  FEATURES.map((feature, index) => (
    <Stack.Group key={index}>{feature[branch]}</Stack.Group>
  ));

const guarded = ({ children }: { children: ReactElement }) => (
  <CrashGuard>{children}</CrashGuard>
);

const Background = ({
  useWork,
}: {
  useWork: (navigation: RootNavigation) => void;
}) => {
  useWork(navigationHandle);
  return null;
};

/** One stack whose screens follow the session, so nothing else navigates at sign-in or sign-out. */
const AppNavigation = () => {
  const palette = usePalette();
  const branch = useAccountId() ? 'signedIn' : 'signedOut';
  const [ready, setReady] = useState(false);
  const stock = palette.dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationHandle}
      theme={{
        ...stock,
        colors: { ...stock.colors, background: palette.page },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}>
      <Stack.Navigator
        screenLayout={guarded}
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        {groups(branch)}
        <Stack.Group navigationKey={branch}>{groups('either')}</Stack.Group>
      </Stack.Navigator>
      {ready &&
        FEATURES.map(
          ({ useBackground }, index) =>
            useBackground && <Background key={index} useWork={useBackground} />,
        )}
    </NavigationContainer>
  );
};

export default AppNavigation;
