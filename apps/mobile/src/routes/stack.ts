import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { RootNavigation, RouteParams } from 'src/types/routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** What one feature adds to the app. Each branch holds `Stack.Screen` elements. */
export interface FeatureScreens {
  signedOut?: ReactElement;
  signedIn?: ReactElement;
  either?: ReactElement;
  /** Runs for the life of the app, signed in or not, once navigation is ready. */
  useBackground?: (navigation: RootNavigation) => void;
}
