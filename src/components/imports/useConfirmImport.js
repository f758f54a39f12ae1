import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAppForm } from '../../hooks/useAppForm';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { buildCreateTurnAction } from '../../services/turns/buildCreateTurnAction';
import { selectWorkspaceState } from '../../store/slices/workspaceSelectors';

/**
 * Bounds the size of one database transaction. Smaller batches are slower, since each one waits for
 * the sync of the one before it to release the database. After a failure the saved rows read as
 * unchanged, and confirming again imports the rest.
 */
const BATCH_SIZE = 1000;

/** Returns a `useAppForm` form whose `submit` queues the mutations of `entries` and goes back. */
export function useConfirmImport(entries) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const showToast = useToast();
  const workspaceState = useSelector(selectWorkspaceState);

  function buildAction({ row, property, turn, fields }) {
    if (!turn) {
      return buildCreateTurnAction(workspaceState, {
        propertyId: property.id,
        unit: row.unit,
        ...fields,
      });
    }
    return {
      type: 'importTurnDates',
      args: { turnId: turn.id, fields, reason: t('imports:changeReason') },
    };
  }

  function describeResult() {
    const updatedCount = entries.filter(({ turn }) => turn).length;
    const addedCount = entries.length - updatedCount;
    return [
      addedCount > 0 && t('imports:added', { count: addedCount }),
      updatedCount > 0 && t('imports:updated', { count: updatedCount }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  async function importEntries() {
    for (let index = 0; index < entries.length; index += BATCH_SIZE) {
      await sync.submitActions(entries.slice(index, index + BATCH_SIZE).map(buildAction));
    }
    showToast(describeResult());
    if (navigation.isFocused()) navigation.popTo('Main', { screen: 'Board' });
  }

  return useAppForm({ defaultValues: {}, onSubmit: importEntries });
}
