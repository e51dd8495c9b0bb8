import type { CreditPosition } from '@smart-gas-meter/domain/creditPosition';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Across,
  AdviceBanners,
  Down,
  Figure,
  IconDisc,
  Label,
  ReadingAge,
  Rule,
  SpotlightPanel,
} from 'src/components/common';
import { useOpenSync } from 'src/hooks';
import { gaps, useCramped } from 'src/theme';
import { creditAdvice } from 'src/topUp/advice';
import { noteLookup } from 'src/topUp/openReceipts';
import type { RechargeMeter } from 'src/types/routes';
import { sumLabel } from 'src/utils/format';

interface FoundMeterProps {
  meter: RechargeMeter;
  credit: CreditPosition;
}

const FoundMeter = ({ meter, credit }: FoundMeterProps) => {
  const { t } = useTranslation();
  const cramped = useCramped();
  const sync = useOpenSync(meter);
  useEffect(() => void noteLookup(meter), [meter]);
  // Where the supplier is needed, the helpline is the screen's main action.
  const advice = creditAdvice(credit, meter.currency).map(item =>
    item.topic === 'supplier' ? { ...item, remedy: undefined } : item,
  );
  return (
    <>
      <SpotlightPanel alarm={!credit.gasOn}>
        <Across gap={gaps.medium} aria-live="polite">
          {!cramped && <IconDisc icon="meter" size={44} />}
          <Down gap={0} grow>
            <Label size="title">{meter.name}</Label>
            <Label size="small" ink="soft">
              {t('quickPay.meterSerial', { serial: meter.serial })}
            </Label>
          </Down>
        </Across>
        <Rule />
        <Down gap={gaps.hair}>
          <Figure
            label={t('quickPay.balance')}
            value={sumLabel(credit.balance, meter.currency)}
          />
          <ReadingAge at={credit.balanceAt} />
        </Down>
      </SpotlightPanel>
      <AdviceBanners advice={advice} onSync={sync} />
      {!credit.supplierReason && (
        <Label size="small" ink="soft" centred>
          {t('quickPay.lookup.check')}
        </Label>
      )}
    </>
  );
};

export default FoundMeter;
