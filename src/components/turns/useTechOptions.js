import { listAssignableTechs } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectActiveTurnStates } from '../../store/slices/turnSelectors';
import { selectWorkspaceState } from '../../store/slices/workspaceSelectors';

/** Returns the `OptionSheet` options for the tech of a turn at the property: none, then each tech with their workload. */
export function useTechOptions(propertyId) {
  const { t } = useTranslation();
  const workspaceState = useSelector(selectWorkspaceState);
  const activeTurnStates = useSelector(selectActiveTurnStates);
  const techOptions = listAssignableTechs(workspaceState, propertyId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => ({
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
