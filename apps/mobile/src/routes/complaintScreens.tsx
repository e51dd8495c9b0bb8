import ComplaintDetail from 'src/components/screens/SignedIn/ComplaintDetail';
import Complaints from 'src/components/screens/SignedIn/Complaints';
import NewComplaint from 'src/components/screens/SignedIn/NewComplaint';
import LeakNotice from 'src/components/screens/SignedOut/LeakNotice';
import { useComplaintOutbox } from 'src/hooks';
import { type FeatureScreens, Stack } from './stack';

export const complaintScreens: FeatureScreens = {
  signedIn: (
    <>
      <Stack.Screen name="Complaints" component={Complaints} />
      <Stack.Screen name="NewComplaint" component={NewComplaint} />
      <Stack.Screen name="ComplaintDetail" component={ComplaintDetail} />
    </>
  ),
  either: <Stack.Screen name="LeakNotice" component={LeakNotice} />,
  useBackground: useComplaintOutbox,
};
