import { useTranslation } from 'react-i18next';
import { ActionButton, NoticePanel, ScreenFrame } from 'src/components/common';
import { useAnnouncement } from 'src/hooks';

/** Takes the old name off the screen when a move has overtaken a lookup. */
const CustomerLeft = ({ onLookUp }: { onLookUp(): void }) => {
  const { t } = useTranslation();
  const { title, message, lookUp } = t('moves.recharge', {
    returnObjects: true,
  });
  useAnnouncement(title, message);
  return (
    <ScreenFrame
      title={t('quickPay.amount.title')}
      footer={<ActionButton icon="search" label={lookUp} onPress={onLookUp} />}>
      <NoticePanel
        icon="person"
        tone="caution"
        title={title}
        message={message}
      />
    </ScreenFrame>
  );
};

export default CustomerLeft;
