import { useTranslation } from 'react-i18next';
import type { ResourceStatus } from 'src/hooks';
import { corners, gaps, paletteStyles, sizes, useCramped } from 'src/theme';
import Across from '../Across';
import ActionButton from '../ActionButton';
import Down from '../Down';
import Icon from '../Icon';
import ReadingAge from '../ReadingAge';

/** Stands above data that could not be refreshed. Draws nothing while all is well. */
const StaleNotice = ({ status }: { status: ResourceStatus }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const cramped = useCramped();
  if (!status.failure || !status.updatedAt) return null;
  const offline = status.failure.kind === 'offline';
  const retry = !offline && (
    <ActionButton
      kind="link"
      label={t('common.tryAgain')}
      busy={status.refreshing}
      onPress={status.refresh}
    />
  );
  return (
    <Across style={styles.notice} aria-live="polite">
      <Icon
        name={offline ? 'offline' : 'alert'}
        ink={offline ? 'caution' : 'problem'}
        size={18}
      />
      <Down gap={0} grow style={styles.words}>
        <ReadingAge
          at={status.updatedAt}
          wording={age =>
            t(offline ? 'common.offlineSince' : 'common.staleSince', { age })
          }
        />
        {cramped && retry}
      </Down>
      {!cramped && retry}
    </Across>
  );
};

const useStyles = paletteStyles(palette => ({
  notice: {
    minHeight: sizes.target,
    paddingHorizontal: gaps.medium,
    borderRadius: corners.banner,
    backgroundColor: palette.well,
  },
  words: { paddingVertical: gaps.small },
}));

export default StaleNotice;
