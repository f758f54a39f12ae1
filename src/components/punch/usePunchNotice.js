import { canWorkOnTurn, isTurnClosed } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CLOSED_PHASE_APPEARANCE } from '../../config/appearance';
import { selectMember, selectMembersById } from '../../store/slices/workspaceSelectors';

/** Returns the props of the `Notice` above a punch list, or `null`: why the list is locked, or else the access note. */
export function usePunchNotice(turn) {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const techName = useSelector((state) => selectMembersById(state)[turn.techId]?.name);

  if (isTurnClosed(turn)) {
    return { ...CLOSED_PHASE_APPEARANCE[turn.phase], message: t(`punch:notices.${turn.phase}`) };
  }
  if (member.role === 'Tech' && !canWorkOnTurn(member, turn)) {
    return {
      tone: 'warning',
      icon: 'lock-closed',
      message: t('punch:notices.otherTech', { name: techName }),
    };
  }
  if (!turn.accessNote) return null;
  return {
    tone: 'info',
    icon: 'key',
    message: t('punch:notices.access', { note: turn.accessNote }),
  };
}
