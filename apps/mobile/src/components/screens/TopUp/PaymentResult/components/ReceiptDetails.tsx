import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AdviceBanners,
  FactLine,
  Label,
  Lines,
  Panel,
  StepTimeline,
  TokenDigits,
} from 'src/components/common';
import type { AnsweredReceipt } from 'src/stores/receipt';
import type { PaymentProgress } from 'src/topUp/progress';
import {
  adviceOf,
  factsOf,
  isFollowed,
  roundingNote,
  stepsOf,
  tokenNote,
  usableToken,
} from '../receiptModel';

interface ReceiptDetailsProps {
  receipt: AnsweredReceipt;
  progress: PaymentProgress;
  /** The way to get help, placed after the ways to help oneself. */
  help: ReactNode;
  onSync(): void;
  onComplain?(): void;
  onAmount(amount: number): void;
}

const ReceiptDetails = ({
  receipt,
  progress,
  help,
  ...remedies
}: ReceiptDetailsProps) => {
  const { t } = useTranslation();
  const { payment } = receipt;
  const advice = adviceOf(receipt, progress);
  const token = usableToken(payment, progress);
  const rounding = roundingNote(payment, progress);
  const digits = token && (
    <Panel title={t('quickPay.result.token.title')}>
      <TokenDigits token={token.token} />
      <Label size="note" ink="soft">
        {tokenNote(progress)}
      </Label>
    </Panel>
  );
  const digitsFirst = progress.phase === 'waiting';

  return (
    <>
      <AdviceBanners advice={advice} {...remedies} />
      {digitsFirst && digits}
      {help}
      {isFollowed(progress) && (
        <Panel>
          <StepTimeline steps={stepsOf(payment, progress)} />
        </Panel>
      )}
      {!digitsFirst && digits}
      <Lines>
        {factsOf(receipt, progress).map(fact => (
          <FactLine key={fact.label} {...fact} />
        ))}
      </Lines>
      {rounding !== null && (
        <Label size="note" ink="soft" centred>
          {rounding}
        </Label>
      )}
    </>
  );
};

export default ReceiptDetails;
