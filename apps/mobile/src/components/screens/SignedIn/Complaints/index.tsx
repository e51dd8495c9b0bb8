import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Lines,
  LinkLine,
  NoticePanel,
  ResourceList,
  ScreenFrame,
} from 'src/components/common';
import { useComplaints, useDrafts } from 'src/hooks';
import { hasContent, settleDraft } from 'src/stores/complaintDrafts';
import type { ScreenProps } from 'src/types/routes';
import { revises } from 'src/utils/sentDraft';
import ComplaintCard from './components/ComplaintCard';
import DraftCard from './components/DraftCard';

const CARD_HEIGHTS = [140, 140, 140];

const Complaints = ({ navigation }: ScreenProps<'Complaints'>) => {
  const { t } = useTranslation();
  const list = useComplaints();
  const drafts = useDrafts().filter(hasContent);
  const focused = useIsFocused();

  // A draft that turns up in the list was sent just before the signal, or the app, went.
  useEffect(() => {
    if (focused) list.data?.forEach(settleDraft);
  }, [focused, list.data]);

  return (
    <ScreenFrame
      title={t('complaints.list.title')}
      holdsList
      footer={
        <ActionButton
          icon="plus"
          label={t('complaints.list.new')}
          onPress={() => navigation.navigate('NewComplaint')}
        />
      }>
      <ResourceList
        list={list}
        heights={CARD_HEIGHTS}
        header={
          <>
            <Lines>
              <LinkLine
                icon="call"
                tone="problem"
                label={t('complaints.leak.title')}
                detail={t('complaints.list.leakDetail')}
                onPress={() => navigation.navigate('LeakNotice')}
              />
            </Lines>
            {drafts.map(draft => (
              <DraftCard
                key={draft.requestId}
                draft={draft}
                arrived={!!list.data?.some(row => revises(draft, row))}
                onPress={() =>
                  navigation.navigate('NewComplaint', draft.openedWith)
                }
              />
            ))}
          </>
        }
        empty={
          drafts.length === 0 && (
            <NoticePanel
              icon="message"
              title={t('complaints.list.emptyTitle')}
              message={t('complaints.list.emptyMessage')}
            />
          )
        }
        renderItem={row => (
          <ComplaintCard
            row={row}
            onPress={() =>
              navigation.navigate('ComplaintDetail', { complaintId: row.id })
            }
          />
        )}
      />
    </ScreenFrame>
  );
};

export default Complaints;
