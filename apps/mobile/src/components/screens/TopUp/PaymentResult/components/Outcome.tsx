import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Across,
  Down,
  Figure,
  FormHeading,
  IconDisc,
  Panel,
  ReadingAge,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import { useAnnouncement } from 'src/hooks';
import { gaps } from 'src/theme';
import { PHASE_LOOKS, type PaymentProgress } from 'src/topUp/progress';
import { sumLabel } from 'src/utils/format';
import { headlineOf, isFollowed } from '../receiptModel';
import Reference from './Reference';

interface OutcomeProps {
  payment: Payment;
  progress: PaymentProgress;
}

/** Says where the money is. Paid money gets the gradient card. */
const Outcome = ({ payment, progress }: OutcomeProps) => {
  const { t } = useTranslation();
  const { status, title, message } = headlineOf(payment, progress);
  const { icon, tone } = PHASE_LOOKS[progress.phase];
  const { credit, delivery } = progress;
  const justCredited = delivery?.balanceAfter === credit.balance;
  useAnnouncement(status, title, message);

  const content = (
    <>
      <Across spread align="flex-start">
        <IconDisc icon={icon} tone={tone} size={48} />
        <StateTag label={status} tone={tone} />
      </Across>
      <FormHeading size="heading" title={title} message={message} />
      {delivery && (
        <Down gap={gaps.hair}>
          <Figure
            size="giant"
            label={t(
              justCredited ? 'quickPay.result.newBalance' : 'quickPay.balance',
            )}
            value={sumLabel(credit.balance, payment.currency)}
          />
          <ReadingAge at={credit.balanceAt} />
        </Down>
      )}
      <Reference payment={payment} />
    </>
  );

  return isFollowed(progress) ? (
    <SpotlightPanel alarm={progress.phase === 'refused'}>
      {content}
    </SpotlightPanel>
  ) : (
    <Panel style={styles.unpaid}>{content}</Panel>
  );
};

const styles = StyleSheet.create({
  unpaid: { gap: gaps.gutter, padding: gaps.large },
});

export default Outcome;
