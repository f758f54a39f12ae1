import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePermission } from '../../hooks/usePermission';
import { selectHasSynced } from '../../store/slices/replicaSlice';
import { selectIsReadOnly } from '../../store/slices/workspaceSelectors';
import { EmptyState, FirstSyncState, ScreenBody, ScrollContent } from '../common';

/** Explains why nothing can be imported: the workspace is read-only, not loaded, or has no property. */
export function ImportUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSynced = useSelector(selectHasSynced);
  const isReadOnly = useSelector(selectIsReadOnly);
  const canAddProperty = usePermission('manageProperties');

  function renderCause() {
    if (isReadOnly) {
      return (
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title={t('imports:readOnly.title')}
          message={t('imports:readOnly.message')}
        />
      );
    }
    if (!hasSynced) return <FirstSyncState />;
    return (
      <EmptyState
        icon="business"
        title={t('imports:noProperties.title')}
        message={t('imports:noProperties.message')}
        actionLabel={canAddProperty ? t('imports:noProperties.action') : undefined}
        onAction={() => navigation.navigate('PropertyForm', {})}
      />
    );
  }

  return (
    <ScreenBody>
      <ScrollContent isRefreshable>{renderCause()}</ScrollContent>
    </ScreenBody>
  );
}
