import { View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import {
  Across,
  Down,
  Icon,
  IconDisc,
  Label,
  Panel,
  StateTag,
} from 'src/components/common';
import { corners, gaps, paletteStyles, type Tone, useCramped } from 'src/theme';

interface SummaryCardProps {
  title: string;
  icon: IconName;
  iconTone: Tone;
  subtitle: string;
  /** Marks the card as unread, in these words. */
  news?: string;
  tag: { label: string; tone: Tone };
  description: string;
  foot?: { text: string; icon: IconName; ink: 'problem' | 'soft' };
  onPress(): void;
}

/** One target, and one stop for a screen reader. */
const SummaryCard = ({
  title,
  icon,
  iconTone,
  subtitle,
  news,
  tag,
  description,
  foot,
  onPress,
}: SummaryCardProps) => {
  const styles = useStyles();
  const cramped = useCramped();
  const spoken = [news, title, subtitle, tag.label, foot?.text, description];
  return (
    <Panel
      onPress={onPress}
      aria-label={spoken.filter(Boolean).join('. ')}
      style={!!news && styles.unread}>
      <Across gap={gaps.medium} align="flex-start">
        <View>
          <IconDisc icon={icon} tone={iconTone} />
          {!!news && <View style={styles.dot} />}
        </View>
        <Down gap={gaps.hair} grow>
          <Label weight="semibold">{title}</Label>
          <Label size="note" ink="soft">
            {subtitle}
          </Label>
        </Down>
        {!cramped && <StateTag {...tag} />}
      </Across>
      {cramped && (
        <Across>
          <StateTag {...tag} />
        </Across>
      )}
      <Label size="small" numberOfLines={2}>
        {description.replace(/\s+/g, ' ')}
      </Label>
      {foot && (
        <Across spread wrap>
          <Across gap={6} style={styles.shrinks}>
            <Icon name={foot.icon} size={14} ink={foot.ink} />
            <Label size="note" ink={foot.ink} style={styles.shrinks}>
              {foot.text}
            </Label>
          </Across>
          {!!news && (
            <Label size="note" weight="semibold" ink="accent">
              {news}
            </Label>
          )}
        </Across>
      )}
    </Panel>
  );
};

const useStyles = paletteStyles(palette => ({
  unread: { borderColor: palette.accentInk },
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 14,
    height: 14,
    borderRadius: corners.capsule,
    borderWidth: 2,
    borderColor: palette.panel,
    backgroundColor: palette.accent,
  },
  shrinks: { flexShrink: 1 },
}));

export default SummaryCard;
