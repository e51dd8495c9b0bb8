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
import { useMeterCredit, useOpenSync } from 'src/hooks';
import { gaps, useCramped } from 'src/theme';
import { creditAdvice, sumLabel } from 'src/topUp/advice';
import { noteLookup } from 'src/topUp/openReceipts';
import type { RechargeMeter } from 'src/types/routes';

const FoundMeter = ({ meter }: { meter: RechargeMeter }) => {
  const { t } = useTranslation();
  const cramped = useCramped();
  const credit = useMeterCredit(meter.meterId, meter);
  const sync = useOpenSync(meter);
  useEffect(() => void noteLookup(meter), [meter]);
  // How much to pay is for the next screen, once the name has been checked.
  const advice = creditAdvice(credit, meter.currency).filter(
    ({ topic }) => topic !== 'debt' && topic !== 'low',
  );
  return (
    <>
      <SpotlightPanel>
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
    </>
  );
};

export default FoundMeter;
