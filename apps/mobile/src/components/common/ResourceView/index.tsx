import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownResource } from 'src/hooks';
import { failureWords } from 'src/wording/failureWords';
import NoticePanel from '../NoticePanel';
import Placeholder from '../Placeholder';
import StaleNotice from '../StaleNotice';

interface ResourceViewProps<Data> {
  resource: ShownResource<Data>;
  /** The heights of the loading blocks. */
  heights?: readonly number[];
  children(data: Data): ReactNode;
}

/** The one way to show a resource: loading, offline, failed, stale or fresh. */
const ResourceView = <Data,>({
  resource,
  heights,
  children,
}: ResourceViewProps<Data>) => {
  const { t } = useTranslation();
  const { data, failure, refresh, refreshing } = resource;
  if (data !== null) {
    return (
      <>
        <StaleNotice status={resource} />
        {children(data)}
      </>
    );
  }
  if (!failure) return <Placeholder heights={heights} />;
  const offline = failure.kind === 'offline';
  return (
    <NoticePanel
      {...failureWords(failure)}
      icon={offline ? 'offline' : 'alert'}
      tone={offline ? 'caution' : 'problem'}
      action={{
        label: t('common.tryAgain'),
        onPress: refresh,
        busy: refreshing,
      }}
    />
  );
};

export default ResourceView;
