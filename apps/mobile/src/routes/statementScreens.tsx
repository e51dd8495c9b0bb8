import Plan from 'src/components/screens/SignedIn/Plan';
import Statements from 'src/components/screens/SignedIn/Statements';
import Usage from 'src/components/screens/SignedIn/Usage';
import { type FeatureScreens, Stack } from './stack';

export const statementScreens: FeatureScreens = {
  signedIn: (
    <>
      <Stack.Screen name="Usage" component={Usage} />
      <Stack.Screen name="Plan" component={Plan} />
      <Stack.Screen name="Statements" component={Statements} />
    </>
  ),
};
