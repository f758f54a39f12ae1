import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { Notice } from '../common';

/** Unlike other changes, team changes are not queued while offline. */
export function OfflineNotice() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  return isOffline && <Notice tone="warning" icon="cloud-offline" message={t('team:offline')} />;
}
