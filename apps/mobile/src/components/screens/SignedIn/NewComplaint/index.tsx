import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { discardDraft, freshDraft, heldDraft } from 'src/complaints/drafts';
import { ScreenFrame } from 'src/components/common';
import { useArrival, useUnsent } from 'src/hooks';
import { hasContent } from 'src/stores/complaintDrafts';
import type { ScreenProps } from 'src/types/routes';
import Composer from './components/Composer';
import ReportOnItsWay from './components/ReportOnItsWay';

/** Follows one draft: the form, then the outbox, then on to its complaint, or back to the form if it is refused. */
const DraftScreen = ({ navigation, route }: ScreenProps<'NewComplaint'>) => {
  const { draftId, leakAdviceSeen, ...subject } = route.params ?? {};
  // A fresh draft is stored only once it is changed.
  const [fresh, setFresh] = useState(() =>
    draftId ? null : freshDraft(subject),
  );
  const [id] = useState(fresh?.id ?? draftId ?? '');
  const { drafts, outbox } = useUnsent();
  const complaintId = useArrival(id);
  const saved = drafts.find(draft => draft.id === id);
  const report = outbox
    .filter(item => 'draftId' in item)
    .find(item => item.kind === 'Report' && item.draftId === id);
  if (fresh && (saved || report || complaintId)) setFresh(null);
  const draft = saved ?? fresh;

  const isOver = useIsFocused() && !draft && !report;
  useEffect(() => {
    if (!isOver) return;
    if (complaintId) navigation.replace('ComplaintDetail', { complaintId });
    else navigation.goBack();
  }, [isOver, complaintId, navigation]);

  useEffect(
    () => () => {
      const left = heldDraft(id);
      if (left && !hasContent(left)) discardDraft(id);
    },
    [id],
  );

  if (report) return <ReportOnItsWay report={report} navigation={navigation} />;
  if (!draft) return <ScreenFrame>{null}</ScreenFrame>;
  const wasSentAsLeak =
    draft.category === 'Leak' && !!(draft.corrects ?? draft.refusal);
  return (
    <Composer
      draft={draft}
      isSaved={!!saved && hasContent(saved)}
      leakAdviceSeen={leakAdviceSeen ?? wasSentAsLeak}
      navigation={navigation}
    />
  );
};

const NewComplaint = (props: ScreenProps<'NewComplaint'>) => (
  <DraftScreen key={JSON.stringify(props.route.params)} {...props} />
);

export default NewComplaint;
