import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gaps, MOST_BAR_FONT_SCALE, sizes } from 'src/theme';
import Across from '../Across';
import Down from '../Down';
import Label from '../Label';
import RoundButton from '../RoundButton';
import { useToastRoom } from '../ToastHost/toastState';

export interface TitleBarProps {
  title?: string;
  subtitle?: string | null;
  /** For a step within a screen, where Back must not leave the screen. */
  onBack?(): void;
  /** Replaces the back button; null leaves the place empty. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

const BAR_TEXT = {
  numberOfLines: 2,
  maxFontSizeMultiplier: MOST_BAR_FONT_SCALE,
};

const BackButton = ({ onBack }: Pick<TitleBarProps, 'onBack'>) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="back"
      label={t('common.back')}
      onPress={onBack ?? navigation.goBack}
    />
  );
};

const TitleBar = ({
  title,
  subtitle,
  onBack,
  leading = <BackButton onBack={onBack} />,
  trailing,
}: TitleBarProps) => {
  const { height } = useToastRoom();
  return (
    <Across gap={gaps.tiny} style={styles.bar}>
      {leading}
      <Down
        gap={0}
        grow
        style={[
          leading === null && styles.unled,
          height > 0 && [styles.underToast, { minHeight: height }],
        ]}>
        {title !== undefined && (
          <Label size="title" role="heading" {...BAR_TEXT}>
            {title}
          </Label>
        )}
        {subtitle ? (
          <Label size="note" ink="soft" {...BAR_TEXT}>
            {subtitle}
          </Label>
        ) : null}
      </Down>
      {trailing}
    </Across>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: sizes.control + gaps.tiny, padding: gaps.tiny },
  underToast: { opacity: 0 },
  unled: { paddingLeft: gaps.medium },
});

export default TitleBar;
