import { useTranslation } from 'react-i18next';
import { buildAreaSections } from '../checklists/buildAreaSections';
import { Notice, Screen, SectionedList } from '../common';
import { ReportItemRow } from '../report/ReportItemRow';
import { ChecklistHeader } from './ChecklistHeader';

/** A draft for a member who may only view it. `items` come from `buildChecklistItems`. */
export function ReadOnlyChecklist({ turn, inspection, items }) {
  const { t } = useTranslation();

  function renderRow(item) {
    const caption = item.isPhotoMissing ? t('inspections:checklist.photoRequired') : '';
    return <ReportItemRow turnId={turn.id} item={{ ...item, caption }} />;
  }

  return (
    <Screen header={<ChecklistHeader turn={turn} kind={inspection.kind} items={items} />}>
      <SectionedList
        sections={buildAreaSections(t, items, (item) => !item.isOpen)}
        renderRow={renderRow}
        ListHeaderComponent={
          <Notice tone="neutral" icon="lock-closed" message={t('inspections:checklist.readOnly')} />
        }
      />
    </Screen>
  );
}
