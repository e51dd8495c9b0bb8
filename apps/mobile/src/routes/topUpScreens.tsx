import Welcome from 'src/components/screens/SignedOut/Welcome';
import { type FeatureScreens, Stack } from './stack';

export const topUpScreens: FeatureScreens = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={Welcome} />
    </>
  ),
};
