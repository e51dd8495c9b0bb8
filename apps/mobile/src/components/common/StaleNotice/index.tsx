import { useTranslation } from 'react-i18next';
import type { ResourceStatus } from 'src/hooks/useResource';
import { corners, gaps, paletteStyles, sizes } from 'src/theme';
import Across from '../Across';
import ActionButton from '../ActionButton';
import Down from '../Down';
import Icon from '../Icon';
import ReadingAge from '../ReadingAge';

/** Stands above data that could not be refreshed. Draws nothing while all is well. */
const StaleNotice = ({ status }: { status: ResourceStatus }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!status.failure || !status.updatedAt) return null;
  const offline = status.failure.kind === 'offline';
  return (
    <Across style={styles.notice} aria-live="polite">
      <Icon
        name={offline ? 'offline' : 'alert'}
        ink={offline ? 'caution' : 'problem'}
        size={18}
      />
      <Down grow>
        <ReadingAge
          at={status.updatedAt}
          wording={age =>
            t(offline ? 'common.offlineSince' : 'common.staleSince', { age })
          }
        />
      </Down>
      {!offline && (
        <ActionButton
          kind="link"
          label={t('common.tryAgain')}
          busy={status.refreshing}
          onPress={status.refresh}
        />
      )}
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
}));

export default StaleNotice;
