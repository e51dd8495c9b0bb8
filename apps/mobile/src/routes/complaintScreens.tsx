import LeakNotice from 'src/components/screens/SignedOut/LeakNotice';
import { type FeatureScreens, Stack } from './stack';

export const complaintScreens: FeatureScreens = {
  either: <Stack.Screen name="LeakNotice" component={LeakNotice} />,
};
