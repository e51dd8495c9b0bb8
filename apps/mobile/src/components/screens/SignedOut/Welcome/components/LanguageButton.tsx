import { LANGUAGES } from '@smart-gas-meter/domain/wire/account';
import { StyleSheet } from 'react-native';
import { Label, Tappable } from 'src/components/common';
import { useLanguage } from 'src/hooks';
import { TRANSLATIONS } from 'src/i18n';
import { chooseLanguage } from 'src/stores/language';
import { gaps, MOST_BAR_FONT_SCALE } from 'src/theme';

/** Offers the next language under its own name, for a customer who cannot read this one. */
const LanguageButton = () => {
  const next = LANGUAGES[LANGUAGES.indexOf(useLanguage()) + 1] ?? LANGUAGES[0];
  return (
    <Tappable
      accessibilityLanguage={next}
      onPress={() => chooseLanguage(next)}
      style={styles.button}>
      <Label
        weight="semibold"
        ink="accent"
        centred
        maxFontSizeMultiplier={MOST_BAR_FONT_SCALE}>
        {TRANSLATIONS[next].name}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: gaps.tiny },
});

export default LanguageButton;
