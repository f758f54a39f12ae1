import { listDraftInspections } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../common';
import { useOpenInspection } from './useOpenInspection';
import { useStartInspection } from './useStartInspection';

const OPTIONS = [
  { kind: 'moveOut', icon: 'exit-outline' },
  { kind: 'final', icon: 'clipboard-outline' },
];

/** Offers a new inspection of each kind that has no draft. */
export function NewInspectionOptions({ turnState }) {
  const { t } = useTranslation();
  const { startInspection, emptyTemplateSheet } = useStartInspection(
    turnState.turn,
    useOpenInspection(),
  );
  const options = OPTIONS.filter(({ kind }) => listDraftInspections(turnState, kind).length === 0);
  if (options.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('inspections:turn.new')} />
      <RowGroup>
        {options.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            tone="info"
            title={t(`inspections:startKinds.${kind}`)}
            subtitle={t(`inspections:kindDescriptions.${kind}`)}
            onPress={() => startInspection(kind)}
          />
        ))}
      </RowGroup>
      {emptyTemplateSheet}
    </>
  );
}
