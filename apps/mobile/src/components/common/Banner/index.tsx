import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { corners, gaps, type Tone, usePalette } from 'src/theme';
import IconLine from '../IconLine';
import Label from '../Label';

const ICONS: Record<Tone, IconName> = {
  good: 'checkCircle',
  caution: 'warning',
  problem: 'alert',
  notice: 'info',
  neutral: 'info',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Sits under the message: a link button. */
  children?: ReactNode;
}

/** A tinted message in the flow of a screen. A problem is read out when it appears. */
const Banner = ({
  message,
  title,
  tone = 'problem',
  icon = ICONS[tone],
  children,
}: BannerProps) => {
  const backgroundColor = usePalette().tones[tone].wash;
  const urgent = tone === 'problem';
  useEffect(() => {
    // iOS has no live regions.
    if (urgent && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [urgent, message]);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}>
      <IconLine name={icon} ink={tone} size={18} beside="small">
        {title !== undefined && (
          <Label size="small" weight="semibold" ink={tone}>
            {title}
          </Label>
        )}
        <Label size="small" ink={title === undefined ? tone : 'main'}>
          {message}
        </Label>
        {children ? <View style={styles.action}>{children}</View> : null}
      </IconLine>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    padding: gaps.medium,
    borderRadius: corners.banner,
  },
  // Takes back a link's padding, so that its words line up with the message.
  action: { marginLeft: -gaps.small, marginBottom: -gaps.small },
});

export default Banner;
