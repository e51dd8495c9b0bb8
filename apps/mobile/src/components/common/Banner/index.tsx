import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from 'src/assets/icons/outlines';
import { useAnnouncement } from 'src/hooks';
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
  /** It is news, to be read out when it appears. A problem always is. */
  announced?: boolean;
  /** Sits under the message: a link button. */
  children?: ReactNode;
}

/** A tinted message in the flow of a screen. */
const Banner = ({
  message,
  title,
  tone = 'problem',
  icon = ICONS[tone],
  announced = tone === 'problem',
  children,
}: BannerProps) => {
  const backgroundColor = usePalette().tones[tone].wash;
  useAnnouncement(announced && title, announced && message);
  return (
    <View
      role={tone === 'problem' ? 'alert' : undefined}
      aria-live={announced ? undefined : 'polite'}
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
  action: {
    alignItems: 'flex-start',
    marginLeft: -gaps.small,
    marginBottom: -gaps.small,
  },
});

export default Banner;
