import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FactLine,
  Label,
  Lines,
  Panel,
  StepTimeline,
  TokenDigits,
} from 'src/components/common';
import type { AnsweredReceipt } from 'src/topUp/receipt';
import type { Standing } from 'src/topUp/standing';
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
  standing: Standing;
  /** The way to get help, placed after the ways to help oneself. */
  help: ReactNode;
}

const ReceiptDetails = ({ receipt, standing, help }: ReceiptDetailsProps) => {
  const { t } = useTranslation();
  const { payment } = receipt;
  const advice = adviceOf(receipt, standing);
  const token = usableToken(payment);
  const rounding = roundingNote(payment, standing);
  const digits = token && (
    <Panel title={t('quickPay.result.token.title')}>
      <TokenDigits token={token.token} />
      <Label size="note" ink="soft">
        {tokenNote(standing)}
      </Label>
    </Panel>
  );
  const digitsFirst = standing.phase === 'waiting';

  return (
    <>
      {advice && (
        <Banner
          tone={advice.tone}
          title={advice.title}
          message={advice.message}
        />
      )}
      {digitsFirst && digits}
      {help}
      {isFollowed(payment, standing) && (
        <Panel>
          <StepTimeline steps={stepsOf(payment, standing)} />
        </Panel>
      )}
      {!digitsFirst && digits}
      <Lines>
        {factsOf(receipt, standing).map(fact => (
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
