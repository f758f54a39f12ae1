import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../common';
import { ReportItemRow } from '../report/ReportItemRow';
import { ChecklistHeader } from './ChecklistHeader';
import { ChecklistList } from './ChecklistList';

/** A draft for a member who may only view it. `rows` come from `buildChecklistRows`. */
export function ReadOnlyChecklist({ turn, inspection, rows }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ChecklistHeader turn={turn} kind={inspection.kind} rows={rows} />}>
      <ChecklistList
        rows={rows.filter((row) => row.type !== 'bulkPass')}
        renderRow={(item) => <ReportItemRow turnId={turn.id} item={item} />}
        ListHeaderComponent={
          <Notice tone="neutral" icon="lock-closed" message={t('inspections:checklist.readOnly')} />
        }
      />
    </Screen>
  );
}
