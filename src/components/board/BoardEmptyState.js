import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useWritePermission } from '../../hooks/usePermission';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { EmptyState } from '../common';

const ICONS_BY_CAUSE = {
  noProperties: 'business',
  noTurns: 'key',
  noTurnsForManager: 'key',
  noOwnTurns: 'person',
  noSearchMatch: 'search',
  noFilterMatch: 'funnel',
};

/**
 * Says why the Board shows no cards.
 * @param {{hasEntries: boolean, isSearching: boolean, filters: object, onShowAll: () => void}} props
 *   `hasEntries` is whether any active turn exists.
 */
export function BoardEmptyState({ hasEntries, isSearching, filters, onShowAll }) {
  const { t } = useTranslation();
  const hasProperties = useSelector(selectProperties).length > 0;
  const canCreateTurn = useWritePermission('editTurn');

  function getCause() {
    if (!hasProperties) return 'noProperties';
    if (!hasEntries) return canCreateTurn ? 'noTurnsForManager' : 'noTurns';
    if (isSearching) return 'noSearchMatch';
    return filters.techId && !filters.phase && !filters.urgency ? 'noOwnTurns' : 'noFilterMatch';
  }

  const cause = getCause();
  return (
    <EmptyState
      icon={ICONS_BY_CAUSE[cause]}
      title={t(`board:empty.${cause}.title`)}
      message={t(`board:empty.${cause}.message`)}
      actionLabel={hasEntries ? t('board:empty.showAll') : undefined}
      onAction={onShowAll}
    />
  );
}
