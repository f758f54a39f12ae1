import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { EmptyState, ScrollContent, Skeleton } from '../common';

/** The content of a screen while `useFullTurnState` loads its turn, or after it has failed to. */
export function TurnLoadState({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  return (
    <ScrollContent>
      {hasFailed ? (
        <EmptyState
          icon={isOffline ? 'cloud-offline' : 'alert-circle'}
          tone="warning"
          title={t('turns:load.title')}
          message={t(isOffline ? 'turns:load.offline' : 'turns:load.failed')}
          actionLabel={t('common:tryAgain')}
          onAction={onRetry}
        />
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
}
