import QuickPayLookup from 'src/components/screens/SignedOut/QuickPayLookup';
import Welcome from 'src/components/screens/SignedOut/Welcome';
import PaymentResult from 'src/components/screens/TopUp/PaymentResult';
import RechargeAmount from 'src/components/screens/TopUp/RechargeAmount';
import { useOpenPayments } from 'src/hooks';
import { type FeatureScreens, Stack } from './stack';

export const topUpScreens: FeatureScreens = {
  signedOut: <Stack.Screen name="Welcome" component={Welcome} />,
  either: (
    <>
      <Stack.Screen name="QuickPayLookup" component={QuickPayLookup} />
      <Stack.Screen name="RechargeAmount" component={RechargeAmount} />
      {/* A swipe must not slip past the question of keeping or erasing the receipt. */}
      <Stack.Screen
        name="PaymentResult"
        component={PaymentResult}
        options={{ gestureEnabled: false, animation: 'fade' }}
      />
    </>
  ),
  useBackground: useOpenPayments,
};
