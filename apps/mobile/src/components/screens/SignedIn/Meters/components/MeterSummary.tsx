import type { Meter } from '@smart-gas-meter/domain/wire/meters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Across,
  Down,
  FigureTile,
  Icon,
  IconDisc,
  IconLine,
  Label,
  Panel,
  SideBySide,
  StateTag,
} from 'src/components/common';
import { useClock, useSyncedMeter } from 'src/hooks';
import { corners, gaps, useCramped, usePalette } from 'src/theme';
import { summaryOf } from '../summaryModel';
import TintedTile from './TintedTile';

interface MeterSummaryProps {
  meter: Meter;
  onPress(): void;
}

/** One meter's card: one target, and one stop for a screen reader. */
const MeterSummary = ({ meter, onPress }: MeterSummaryProps) => {
  const { t } = useTranslation();
  const summary = summaryOf(useSyncedMeter(meter), useClock());
  const { tone } = summary.tag;
  const borderColor = usePalette().tones[tone].fill;
  const cramped = useCramped();

  return (
    <Panel onPress={onPress} aria-label={summary.spoken}>
      <Across gap={gaps.medium}>
        {!cramped && (
          <View style={[styles.ring, { borderColor }]}>
            <IconDisc icon="meter" tone={tone} />
          </View>
        )}
        <Down gap={0} grow>
          <Label size="large" weight="semibold">
            {summary.name}
          </Label>
          <Label size="note" ink="soft">
            {summary.reading}
          </Label>
        </Down>
        <Icon name="chevronRight" ink="faint" />
      </Across>
      <TintedTile tone={tone}>
        <Across spread wrap>
          <Label size="capitals" ink={tone}>
            {t('accounts.meter.balance')}
          </Label>
          <StateTag {...summary.tag} />
        </Across>
        <Label
          size="giant"
          ink={tone === 'neutral' ? 'main' : tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}>
          {summary.balance}
        </Label>
        {summary.waiting && (
          <IconLine {...summary.waitingLook} size={16} beside="note">
            <Label size="note" weight="medium" ink={summary.waitingLook.ink}>
              {summary.waiting}
            </Label>
          </IconLine>
        )}
      </TintedTile>
      <SideBySide>
        <FigureTile label={t('accounts.meter.today')} value={summary.today} />
        <FigureTile label={t('accounts.meter.serial')} value={meter.serial} />
      </SideBySide>
    </Panel>
  );
};

const styles = StyleSheet.create({
  ring: { padding: gaps.hair, borderWidth: 2, borderRadius: corners.capsule },
});

export default MeterSummary;
