import AddMeter from 'src/components/screens/SignedIn/AddMeter';
import Licences from 'src/components/screens/SignedIn/Licences';
import MeterDetail from 'src/components/screens/SignedIn/MeterDetail';
import Meters from 'src/components/screens/SignedIn/Meters';
import Settings from 'src/components/screens/SignedIn/Settings';
import SignIn from 'src/components/screens/SignedOut/SignIn';
import { useNoticeDelivery } from 'src/hooks';
import { type FeatureScreens, Stack } from './stack';

export const accountScreens: FeatureScreens = {
  signedOut: <Stack.Screen name="SignIn" component={SignIn} />,
  signedIn: (
    <>
      <Stack.Screen name="Meters" component={Meters} />
      <Stack.Screen name="AddMeter" component={AddMeter} />
      <Stack.Screen name="MeterDetail" component={MeterDetail} />
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Licences" component={Licences} />
    </>
  ),
  useBackground: useNoticeDelivery,
};
