import { listAssignableTechs } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectActiveMembers } from '../../store/slices/teamSelectors';
import { selectActiveTurnStates } from '../../store/slices/turnSelectors';

/** Returns the `OptionSheet` options for the tech of a turn at the property: none, then each tech with their workload. */
export function useTechOptions(propertyId) {
  const { t } = useTranslation();
  const members = useSelector(selectActiveMembers);
  const activeTurnStates = useSelector(selectActiveTurnStates);
  const techOptions = listAssignableTechs({ members }, propertyId).map(({ id, name }) => ({
    value: id,
    label: name,
    description: t('turns:activeTurnCount', {
      count: activeTurnStates.filter(({ turn }) => turn.techId === id).length,
    }),
  }));
  return [
    { value: null, label: t('turns:unassigned'), description: t('turns:tech.unassignedHint') },
    ...techOptions,
  ];
}
