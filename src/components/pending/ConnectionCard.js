import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { selectIsReadOnly } from '../../store/slices/workspaceSelectors';
import { ListRow, RowGroup } from '../common';

const APPEARANCE_BY_STATE = {
  online: { icon: 'cloud-done-outline', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  readOnly: { icon: 'lock-closed-outline', tone: 'warning' },
};

function selectConnectionState(state) {
  if (selectIsOffline(state)) return 'offline';
  return selectIsReadOnly(state) ? 'readOnly' : 'online';
}

/** Says whether changes can be sent now. */
export function ConnectionCard() {
  const { t } = useTranslation();
  const connectionState = useSelector(selectConnectionState);
  return (
    <RowGroup>
      <ListRow
        {...APPEARANCE_BY_STATE[connectionState]}
        title={t(`pending:connection.${connectionState}.title`)}
        subtitle={t(`pending:connection.${connectionState}.message`)}
      />
    </RowGroup>
  );
}
