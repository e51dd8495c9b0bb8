import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShownPages, ShownResource } from 'src/hooks';
import { gaps } from 'src/theme';
import { failureLine } from 'src/wording/failureWords';
import ActionButton from '../ActionButton';
import Banner from '../Banner';
import Down from '../Down';
import Placeholder from '../Placeholder';
import PullToRefresh from '../PullToRefresh';
import ResourceView from '../ResourceView';

interface ResourceListProps<Item> {
  /** What `usePagedResource` gives; or, for a list with no pages, a resource of items with `keyOf`. */
  list: ShownResource<Item[]> &
    Pick<ShownPages<Item>, 'keyOf'> &
    Partial<ShownPages<Item>>;
  renderItem(item: Item): ReactElement | null;
  empty: ReactNode;
  /** Above the items, in every state. */
  header?: ReactNode;
  /** Below the items, in every state. */
  footer?: ReactNode;
  /** The heights of the loading blocks. */
  heights?: readonly number[];
}

const Between = () => <View style={styles.between} />;

/** A list with all its states, pull-to-refresh and paging. It goes in a `ScreenFrame` with `holdsList`. */
const ResourceList = <Item,>({
  list,
  renderItem,
  empty,
  header,
  footer,
  heights,
}: ResourceListProps<Item>) => {
  const { t } = useTranslation();
  const { hasMore, moreFailure, loadMore } = list;
  const hasHead = !!header || !!list.failure || !list.data?.length;
  return (
    <FlashList
      data={list.data}
      keyExtractor={list.keyOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Between}
      // A new item at the top must come into view, not push the list down unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh status={list} />}
      onEndReached={loadMore}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Down gap={gaps.medium} style={hasHead && styles.head}>
          {header}
          <ResourceView resource={list} heights={heights}>
            {items => items.length === 0 && empty}
          </ResourceView>
        </Down>
      }
      ListFooterComponent={
        <Down gap={gaps.medium} style={styles.foot}>
          {hasMore && !moreFailure && <Placeholder heights={[72]} />}
          {moreFailure && loadMore && (
            <Banner tone="caution" message={failureLine(moreFailure)}>
              <ActionButton
                kind="link"
                label={t('common.tryAgain')}
                onPress={loadMore}
              />
            </Banner>
          )}
          {footer}
        </Down>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: gaps.gutter, paddingTop: gaps.small },
  between: { height: gaps.medium },
  head: { paddingBottom: gaps.medium },
  foot: { paddingVertical: gaps.medium },
});

export default ResourceList;
