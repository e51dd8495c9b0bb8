import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@smart-gas-meter/domain/time';
import { useTranslation } from 'react-i18next';
import { sendOutbox } from 'src/complaints/sending';
import { unsentItems } from 'src/complaints/unsentItems';
import {
  ActionButton,
  Lines,
  LinkLine,
  NoticePanel,
  ResourceList,
  ScreenFrame,
} from 'src/components/common';
import { useComplaints, useHelpline, useRepeat, useUnsent } from 'src/hooks';
import type { ScreenProps } from 'src/types/routes';
import ComplaintCard from './components/ComplaintCard';
import UnsentCard from './components/UnsentCard';

const CARD_HEIGHTS = [140, 140, 140];

const Complaints = ({ navigation }: ScreenProps<'Complaints'>) => {
  const { t } = useTranslation();
  const list = useComplaints();
  // No-break spaces keep the number on one line.
  const number = useHelpline().replace(/(\d) (?=\d)/g, '$1\u00a0');
  const unsent = unsentItems(useUnsent(), list.data ?? []);
  // Someone who has come to look should not wait out a pause between tries.
  useRepeat(() => void sendOutbox(), useIsFocused() ? MINUTE_MS : null);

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
                detail={t('complaints.list.leakDetail', { number })}
                onPress={() => navigation.navigate('LeakNotice')}
              />
            </Lines>
            {unsent.map(item => (
              <UnsentCard
                key={JSON.stringify(item.opens)}
                item={item}
                onPress={() =>
                  'draftId' in item.opens
                    ? navigation.navigate('NewComplaint', item.opens)
                    : navigation.navigate('ComplaintDetail', item.opens)
                }
              />
            ))}
          </>
        }
        empty={
          unsent.length === 0 && (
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
