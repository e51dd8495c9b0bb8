import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { corners, gaps, paletteStyles } from 'src/theme';
import { tokenGroups } from 'src/utils/format';
import Label from '../Label';

/** Narrower than this, the five groups need smaller digits to stay on one line. */
const ROOMY_WIDTH = 380;

/** A credit token in groups of four, read out digit by digit. */
const TokenDigits = ({ token }: { token: string }) => {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const groups = tokenGroups(token);
  const digits = groups.map(group => [...group].join(' ')).join(', ');
  return (
    <View style={useStyles().well}>
      <Label
        // Named here, since TalkBack stops on selectable text even inside a named view.
        role="group"
        aria-label={t('common.tokenSpoken', { digits })}
        size={roomy ? 'heading' : 'large'}
        weight="semibold"
        centred
        selectable>
        {groups.join(' ')}
      </Label>
    </View>
  );
};

const useStyles = paletteStyles(palette => ({
  well: {
    paddingVertical: gaps.gutter,
    paddingHorizontal: gaps.tiny,
    borderRadius: corners.tile,
    backgroundColor: palette.well,
  },
}));

export default TokenDigits;
