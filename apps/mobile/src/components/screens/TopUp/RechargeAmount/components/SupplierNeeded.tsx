import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, NoticePanel, ScreenFrame } from 'src/components/common';
import { useHelpline } from 'src/hooks';
import type { Advice } from 'src/topUp/advice';
import { openContact } from 'src/utils/contact';

/** Takes the place of the amount when paying cannot bring gas. */
const SupplierNeeded = ({
  payee,
  advice,
}: {
  payee: ReactNode;
  advice: Advice[];
}) => {
  const { t } = useTranslation();
  const helpline = useHelpline();
  return (
    <ScreenFrame
      title={t('quickPay.amount.title')}
      footer={
        <ActionButton
          icon="call"
          label={t('credit.remedy.call', { helpline })}
          onPress={() => openContact(helpline)}
        />
      }>
      {payee}
      {advice.map(({ tone, title, message }) => (
        <NoticePanel
          key={title}
          icon="meter"
          tone={tone}
          title={title}
          message={message}
        />
      ))}
    </ScreenFrame>
  );
};

export default SupplierNeeded;
