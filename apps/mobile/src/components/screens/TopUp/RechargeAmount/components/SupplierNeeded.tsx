import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HelplineButton,
  NoticePanel,
  ScreenFrame,
} from 'src/components/common';
import type { Advice } from 'src/topUp/advice';

/** Takes the place of the amount when paying cannot bring gas. */
const SupplierNeeded = ({
  payee,
  advice,
}: {
  payee: ReactNode;
  advice: Advice[];
}) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('quickPay.amount.title')} footer={<HelplineButton />}>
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
