import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import { MONEY_PER_WHOLE, rateOf } from '@smart-gas-meter/domain/money';
import { estimatedScm } from '@smart-gas-meter/domain/tariff';
import { useTranslation } from 'react-i18next';
import { Down, FigureTile, Label, SideBySide } from 'src/components/common';
import type { RechargeMeter } from 'src/types/routes';
import { moneyLabel, scmLabel, sumLabel } from 'src/utils/format';

interface GasEstimateProps {
  meter: RechargeMeter;
  credit: CreditPosition;
  amount: number | null;
}

const GasEstimate = ({ meter, credit, amount }: GasEstimateProps) => {
  const { t } = useTranslation();
  const rate = rateOf(meter.ratePerScm);
  const gasFor = (sum: number) => scmLabel(estimatedScm(sum, rate));
  const known = amount !== null && rate > 0;
  const debt = -(credit.balance + credit.waiting);
  const left = Math.max(0, (amount ?? 0) - debt / MONEY_PER_WHOLE);
  return (
    <Down>
      <SideBySide>
        <FigureTile
          label={t('quickPay.amount.estimate')}
          value={known ? gasFor(amount) : t('quickPay.amount.noEstimate')}
        />
        <FigureTile
          label={t('quickPay.amount.rate')}
          value={moneyLabel(meter.ratePerScm, meter.currency)}
        />
      </SideBySide>
      {known && debt > 0 && (
        <Label size="small" ink="soft" centred>
          {t(`quickPay.amount.${left > 0 ? 'debtFirst' : 'debtOnly'}`, {
            debt: sumLabel(debt, meter.currency),
            gas: gasFor(left),
          })}
        </Label>
      )}
    </Down>
  );
};

export default GasEstimate;
