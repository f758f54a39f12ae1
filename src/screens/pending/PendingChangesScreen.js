import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionedList,
} from '../../components/common';
import { ConnectionCard } from '../../components/pending/ConnectionCard';
import { PendingChangeRow, RejectedChangesRow } from '../../components/pending/PendingChangeRow';
import { useRefresh } from '../../hooks/useRefresh';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { discardRejectedPhotos } from '../../services/photos/discardRejectedPhotos';
import { selectPendingGroups } from '../../store/slices/pendingSelectors';

function buildSection(t, { turnId, unit, propertyName, rejected, queued }) {
  const id = turnId ?? 'workspace';
  const turnTitle = [t('common:unit', { unit }), propertyName].filter(Boolean).join(' · ');
  const summaryRows = rejected.length > 1 ? [{ id: `${id}:rejected`, changes: rejected }] : [];
  return {
    id,
    title: turnId ? turnTitle : t('pending:workspace'),
    detail: t('pending:changeCount', { count: rejected.length + queued.length }),
    items: [...summaryRows, ...rejected, ...queued],
  };
}

function listIds(changes, kind) {
  return changes.filter((change) => change.kind === kind).map(({ id }) => id);
}

export function PendingChangesScreen() {
  const { t } = useTranslation();
  const sync = useSync();
  const store = useStore();
  const showToast = useToast();
  const { isRefreshing, refreshData } = useRefresh();
  const groups = useSelector(selectPendingGroups);
  const sections = useMemo(() => groups.map((group) => buildSection(t, group)), [t, groups]);
  const [changesToDiscard, setChangesToDiscard] = useState(null);

  async function retryChanges(changes) {
    try {
      await sync.retryRejected(listIds(changes, 'mutation'));
      await sync.retryPhotos(listIds(changes, 'photo'));
    } catch (error) {
      showToast(translateError(t, error));
    }
  }

  async function discardChanges() {
    await sync.discardRejected(listIds(changesToDiscard, 'mutation'));
    await discardRejectedPhotos({ store, sync }, listIds(changesToDiscard, 'photo'));
  }

  function renderRow(row) {
    const handlers = { onRetry: retryChanges, onDiscard: setChangesToDiscard };
    if (row.changes) return <RejectedChangesRow changes={row.changes} {...handlers} />;
    return <PendingChangeRow change={row} {...handlers} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('pending:title')} />}
      actions={
        <Button
          icon="sync"
          label={t('pending:syncNow')}
          isLoading={isRefreshing}
          onPress={refreshData}
        />
      }
    >
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        ListHeaderComponent={ConnectionCard}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('pending:empty.title')}
            message={t('pending:empty.message')}
          />
        }
      />
      {changesToDiscard && (
        <ConfirmSheet
          title={t('pending:discardSheet.title', { count: changesToDiscard.length })}
          message={t('pending:discardSheet.message', { count: changesToDiscard.length })}
          confirmLabel={t('pending:discard', { count: changesToDiscard.length })}
          onConfirm={discardChanges}
          onClose={() => setChangesToDiscard(null)}
        />
      )}
    </Screen>
  );
}
