import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { ResourceStatus } from 'src/hooks';
import { usePalette } from 'src/theme';

type PullToRefreshProps = { status: ResourceStatus } & Pick<
  RefreshControlProps,
  'style' | 'children'
>;

/** A scroll view hands its `refreshControl` a style and children, so both are passed on. */
const PullToRefresh = ({ status, ...handed }: PullToRefreshProps) => {
  const { accentInk, lifted } = usePalette();
  return (
    <RefreshControl
      {...handed}
      refreshing={status.refreshing}
      onRefresh={status.refresh}
      tintColor={accentInk}
      colors={[accentInk]}
      progressBackgroundColor={lifted}
    />
  );
};

export default PullToRefresh;
