import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import type { Report } from '@smart-gas-meter/domain/meterFrames';
import { moneyText, roundMoney } from '@smart-gas-meter/domain/money';
import { useTranslation } from 'react-i18next';
import {
  Across,
  AdviceBanners,
  Banner,
  Figure,
  IconDisc,
  Rule,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import { creditAdvice, valveAdvice } from 'src/topUp/advice';
import { moneyLabel } from 'src/utils/format';
import { resultWords } from '../syncModel';
import type { SyncRun } from '../syncRun';
import Headline from './Headline';

interface ResultProps {
  run: SyncRun;
  register: Report;
  credit: CreditPosition | null;
  currency?: string;
  /** The screen already offers a way to the supplier. */
  helpShown: boolean;
  onComplain?(): void;
}

/** What the meter itself said at the end of the sync. */
const Result = ({
  run,
  register,
  credit,
  currency,
  helpShown,
  onComplain,
}: ResultProps) => {
  const { t } = useTranslation();
  const { alarm, ...words } = resultWords(run, currency);
  const advice =
    credit && currency
      ? [
          ...valveAdvice(credit, register.valveOpen),
          ...creditAdvice(credit, currency),
        ]
      : [];
  const balance = moneyText(roundMoney(register.balance));
  const valve = register.valveOpen ? 'valveOpen' : 'valveClosed';

  return (
    <>
      <SpotlightPanel alarm={alarm}>
        <Across spread align="flex-start">
          <IconDisc icon={alarm ? 'alert' : 'check'} size={48} />
          <StateTag label={t(`bluetooth.result.${valve}`)} tone="neutral" />
        </Across>
        <Headline {...words} />
        <Rule />
        <Figure
          size="giant"
          label={t('bluetooth.result.balance')}
          value={currency ? moneyLabel(balance, currency) : balance}
        />
      </SpotlightPanel>
      <AdviceBanners
        advice={advice.map(item =>
          helpShown ? { ...item, remedy: undefined } : item,
        )}
        onComplain={onComplain}
      />
      {register.lowBattery && (
        <Banner tone="caution" message={t('bluetooth.result.lowBattery')} />
      )}
    </>
  );
};

export default Result;
