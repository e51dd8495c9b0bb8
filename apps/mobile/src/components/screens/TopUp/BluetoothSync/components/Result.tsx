import type { Report } from '@smart-gas-meter/domain/meterFrames';
import { moneyText, roundMoney } from '@smart-gas-meter/domain/money';
import { useTranslation } from 'react-i18next';
import {
  Across,
  Banner,
  Figure,
  IconDisc,
  Rule,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import { useSupplier } from 'src/hooks';
import { moneyLabel } from 'src/utils/format';
import { resultWords } from '../syncModel';
import { type SyncRun, tokensThatWere } from '../syncRun';
import Headline from './Headline';

function whyClosed({ tamper, balance }: Report, run: SyncRun) {
  if (tamper) return 'tamper';
  if (balance > 0) return 'inCredit';
  return tokensThatWere('refused', run).length > 0 ? 'refused' : 'noCredit';
}

/** What the meter itself said at the end of the sync. */
const Result = ({ run, register }: { run: SyncRun; register: Report }) => {
  const { t } = useTranslation();
  const supplier = useSupplier();
  const { alarm, ...words } = resultWords(run);
  const currency = run.tokens?.[0]?.currency ?? supplier?.currency;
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
      {!register.valveOpen && (
        <Banner
          title={t('bluetooth.closed.title')}
          message={t(`bluetooth.closed.${whyClosed(register, run)}`)}
        />
      )}
      {register.lowBattery && (
        <Banner tone="caution" message={t('bluetooth.result.lowBattery')} />
      )}
    </>
  );
};

export default Result;
