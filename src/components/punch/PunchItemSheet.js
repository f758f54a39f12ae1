import { useTranslation } from 'react-i18next';
import { useByline } from '../../hooks/useByline';
import { useRunAction } from '../../hooks/useRunAction';
import { useToast } from '../../hooks/useToast';
import { MenuSheet } from '../common';
import { PunchItemDetails } from './PunchItemDetails';
import { usePunchAccess } from './usePunchAccess';

/** The details of a punch item, with the commands that the member may use on it. */
export function PunchItemSheet({ turn, item, onAddEvidence, onRemove, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useToast();
  const byline = useByline(item.doneBy, item.doneAt);
  const { canWork, canReopen, canRemove } = usePunchAccess(turn);

  async function reopenItem() {
    const isSaved = await runAction('reopenPunchItem', { turnId: turn.id, itemId: item.id });
    if (isSaved) showToast(t('punch:toasts.reopened', { label: item.label }));
  }

  const commands = [
    canWork && {
      icon: 'camera-outline',
      label: t(item.done ? 'punch:sheet.addPhotos' : 'punch:sheet.completeWithProof'),
      onPress: () => onAddEvidence(item),
    },
    canReopen &&
      item.done && {
        icon: 'refresh',
        label: t('punch:sheet.reopen'),
        description: t(
          turn.phase === 'ready' ? 'punch:sheet.reopenReadyHint' : 'punch:sheet.reopenHint',
        ),
        onPress: reopenItem,
      },
    canRemove && {
      icon: 'trash-outline',
      label: t('punch:sheet.remove'),
      isDestructive: true,
      onPress: () => onRemove(item),
    },
  ];

  return (
    <MenuSheet
      overline={item.area}
      title={item.label}
      message={item.done ? t('punch:sheet.doneBy', { byline }) : t('punch:sheet.open')}
      items={commands}
      onClose={onClose}
    >
      <PunchItemDetails item={item} />
    </MenuSheet>
  );
}
