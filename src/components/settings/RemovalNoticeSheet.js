import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  removalNoticeChanged,
  selectSession,
  selectWorkspaceName,
} from '../../store/slices/sessionSlice';
import { Button, Sheet } from '../common';

/** Explains why another workspace opened after the user was removed from the open one. */
export function RemovalNoticeSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { removedWorkspaceName } = useSelector(selectSession);
  const workspaceName = useSelector(selectWorkspaceName);
  if (!removedWorkspaceName) return null;

  const closeSheet = () => dispatch(removalNoticeChanged(null));
  return (
    <Sheet
      title={t('settings:removal.title', { workspaceName: removedWorkspaceName })}
      message={t('settings:removal.message', { workspaceName })}
      actions={<Button label={t('auth:continue')} onPress={closeSheet} />}
      onClose={closeSheet}
    />
  );
}
