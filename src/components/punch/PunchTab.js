import { excludeDeleted, findRow } from '@keyturn/domain';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoubleTapDetector } from '../../hooks/useDoubleTapDetector';
import { buildAreaSections } from '../checklists/buildAreaSections';
import { EmptyState, Notice, ScreenBody, SectionedList } from '../common';
import { TabActions } from '../turns/TabActions';
import { AddPunchItemSheet } from './AddPunchItemSheet';
import { DonePunchItemRow } from './DonePunchItemRow';
import { OpenPunchItemRow } from './OpenPunchItemRow';
import { PunchItemSheet } from './PunchItemSheet';
import { RemovePunchItemSheet } from './RemovePunchItemSheet';
import { ResumedEvidenceSheet } from './ResumedEvidenceSheet';
import { usePunchAccess } from './usePunchAccess';
import { usePunchCompletion } from './usePunchCompletion';
import { usePunchNotice } from './usePunchNotice';

/** A turn's punch list by area. `primaryAction` is the main button of the action bar, or `null`. */
export function PunchTab({ turnState, primaryAction }) {
  const { t } = useTranslation();
  const { turn } = turnState;
  const { canWork, canRemove } = usePunchAccess(turn);
  const notice = usePunchNotice(turn);
  const { completeItem, openEvidenceSheet, evidenceSheet } = usePunchCompletion();
  const isSecondTap = useDoubleTapDetector();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedItemId, setSelectedItemId] = useState(null);
  const [itemToRemove, setItemToRemove] = useState(null);

  const items = useMemo(() => excludeDeleted(turnState.punchItems), [turnState.punchItems]);
  const sections = useMemo(() => buildAreaSections(t, items, (item) => item.done), [t, items]);
  const selectedItem = findRow(items, selectedItemId);
  const selectItem = useCallback((item) => setSelectedItemId(item.id), []);

  const handleItemPress = useCallback(
    (item, event) => {
      if (isSecondTap(item.id, event)) return;
      if (canWork && !item.done) completeItem(item);
      else selectItem(item);
    },
    [isSecondTap, canWork, completeItem, selectItem],
  );

  function renderRow(item) {
    if (item.done) return <DonePunchItemRow item={item} onPress={handleItemPress} />;
    return (
      <OpenPunchItemRow
        item={item}
        onPress={handleItemPress}
        onOpenMenu={canRemove ? selectItem : undefined}
      />
    );
  }

  const actions = canWork ? (
    <TabActions
      addLabel={t('punch:add.button')}
      addAccessibilityLabel={t('punch:add.title')}
      primaryAction={primaryAction}
      onAdd={() => setIsAdding(true)}
    />
  ) : (
    primaryAction
  );

  return (
    <ScreenBody actions={actions}>
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        ListHeaderComponent={notice && <Notice {...notice} />}
        emptyState={
          <EmptyState
            icon="checkmark-circle"
            title={t('punch:empty.title')}
            message={t(canWork ? 'punch:empty.canAdd' : 'punch:empty.cannotAdd')}
          />
        }
      />
      {evidenceSheet}
      <ResumedEvidenceSheet punchItems={turnState.punchItems} />
      {isAdding && (
        <AddPunchItemSheet
          turnId={turn.id}
          areas={sections.map(({ title }) => title)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedItem && (
        <PunchItemSheet
          turn={turn}
          item={selectedItem}
          onAddEvidence={openEvidenceSheet}
          onRemove={setItemToRemove}
          onClose={() => setSelectedItemId(null)}
        />
      )}
      {itemToRemove && (
        <RemovePunchItemSheet item={itemToRemove} onClose={() => setItemToRemove(null)} />
      )}
    </ScreenBody>
  );
}
