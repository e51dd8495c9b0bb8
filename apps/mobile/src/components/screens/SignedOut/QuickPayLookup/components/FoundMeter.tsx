import { useTranslation } from 'react-i18next';
import {
  Across,
  Down,
  Figure,
  IconDisc,
  Label,
  ReadingAge,
  Rule,
  SpotlightPanel,
} from 'src/components/common';
import { gaps, useCramped } from 'src/theme';
import type { RechargeMeter } from 'src/types/routes';
import { moneyLabel } from 'src/utils/format';

const FoundMeter = ({ meter }: { meter: RechargeMeter }) => {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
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
          value={moneyLabel(meter.balance, meter.currency)}
        />
        <ReadingAge at={meter.balanceAt} />
      </Down>
    </SpotlightPanel>
  );
};

export default FoundMeter;
