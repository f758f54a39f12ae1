import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** What a list shows before the first pull: a skeleton, or an error with a retry. */
export function FirstSyncState() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const { isRefreshing, refreshData } = useRefresh();
  if (!isOffline) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common:firstSync.title')}
      message={t('common:firstSync.message')}
      actionLabel={t('common:tryAgain')}
      isActionLoading={isRefreshing}
      onAction={refreshData}
    />
  );
}
