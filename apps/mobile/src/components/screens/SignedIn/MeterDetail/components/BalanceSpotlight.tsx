import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Across,
  Down,
  Figure,
  IconDisc,
  Label,
  Rule,
  SpotlightPanel,
  StateTag,
} from 'src/components/common';
import { useClock } from 'src/hooks';
import type { SyncedMeter } from 'src/sync/provisionalMeter';
import { corners, gaps, paletteStyles } from 'src/theme';
import { sumLabel } from 'src/utils/format';
import { statusTag } from 'src/utils/meters';
import { daysLeftLabel, todayLabel } from 'src/wording/meterWords';
import { hasFreshReading } from '../detailModel';

interface BalanceSpotlightProps {
  meter: SyncedMeter;
  /** The server could not be asked, so the figures are the phone's last copy. */
  stale: boolean;
}

const BalanceSpotlight = ({ meter, stale }: BalanceSpotlightProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useClock();
  const tag = statusTag(meter);
  const live =
    !stale &&
    !meter.credit.provisional &&
    !meter.credit.creditMayBeDelayed &&
    hasFreshReading(meter, now);
  const otherwise = meter.credit.provisional ? 'fromBluetooth' : 'lastKnown';
  const lasts = meter.valveOpen ? daysLeftLabel(meter.daysLeft) : null;

  return (
    <SpotlightPanel alarm={tag.tone === 'problem'}>
      <Across spread wrap>
        <Across style={styles.source}>
          <View style={[styles.dot, live && styles.lit]} />
          <Label
            size="capitals"
            ink={live ? 'main' : 'soft'}
            style={styles.source}>
            {t(`accounts.detail.source.${live ? 'live' : otherwise}`)}
          </Label>
        </Across>
        <StateTag {...tag} />
      </Across>
      <Figure
        size="giant"
        label={t('accounts.meter.balance')}
        value={sumLabel(meter.credit.balance, meter.currency)}
      />
      {lasts && <Label ink="soft">{lasts}</Label>}
      <Rule />
      <Across gap={gaps.medium} accessible>
        <IconDisc icon="flame" />
        <Down gap={0} grow>
          <Label size="note" ink="soft">
            {t('accounts.meter.today')}
          </Label>
          <Label size="heading">{todayLabel(meter, now)}</Label>
        </Down>
      </Across>
    </SpotlightPanel>
  );
};

const useStyles = paletteStyles(palette => ({
  dot: {
    width: 8,
    height: 8,
    borderRadius: corners.capsule,
    borderWidth: 1.5,
    borderColor: palette.onSpotlight,
  },
  source: { flexShrink: 1 },
  lit: { backgroundColor: palette.onSpotlight },
}));

export default BalanceSpotlight;
