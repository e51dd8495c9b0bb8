import { useTranslation } from 'react-i18next';
import { NoticePanel, ResourceView, ScreenFrame } from 'src/components/common';
import LeakReminder from 'src/components/screens/SignedOut/LeakNotice/components/LeakReminder';
import { useComplaint, useUnsent } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import LoadedComplaint from './components/LoadedComplaint';
import RefusedNote from './components/RefusedNote';

const PANEL_HEIGHTS = [190, 160, 120];

const ComplaintDetail = ({
  navigation,
  route,
}: ScreenProps<'ComplaintDetail'>) => {
  const { t } = useTranslation();
  const { complaintId } = route.params;
  const complaint = useComplaint(complaintId);
  const refused = useUnsent().notes[complaintId]?.refused;
  return complaint.data ? (
    // A notification can turn this screen to another complaint.
    <LoadedComplaint
      key={complaint.data.id}
      complaint={complaint.data}
      status={complaint}
      navigation={navigation}
    />
  ) : (
    <ScreenFrame title={t('complaints.detail.title')}>
      {refused?.category === 'Leak' && <LeakReminder />}
      <RefusedNote complaintId={complaintId} />
      {complaint.failure?.code === 'ComplaintNotFound' ? (
        <NoticePanel
          icon="message"
          title={t('complaints.detail.goneTitle')}
          message={t('complaints.detail.gone')}
          action={{
            label: t('complaints.detail.seeAll'),
            onPress: () => navigation.popTo('Complaints'),
          }}
        />
      ) : (
        <ResourceView resource={complaint} heights={PANEL_HEIGHTS}>
          {() => null}
        </ResourceView>
      )}
    </ScreenFrame>
  );
};

export default ComplaintDetail;
