import { DATE_ORDERS, IMPORT_DATE_FIELDS, IMPORT_FIELDS } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, RowGroup } from '../common';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import { PropertyMatchSheet } from './PropertyMatchSheet';

function describeProperties(propertiesByLabel, t) {
  const unmatchedLabels = [...propertiesByLabel.keys()].filter(
    (label) => !propertiesByLabel.get(label),
  );
  if (unmatchedLabels.includes(null))
    return { tone: 'warning', subtitle: t('imports:properties.choose') };
  if (unmatchedLabels.length > 0) {
    return {
      tone: 'warning',
      subtitle: t('imports:properties.unmatched', { count: unmatchedLabels.length }),
    };
  }
  return { subtitle: [...new Set(propertiesByLabel.values())].map(({ name }) => name).join(', ') };
}

function describeColumns({ columns, mapping }, t) {
  const isMapped = (field) => mapping[field] !== null;
  if (!isMapped('unit')) return { tone: 'warning', subtitle: t('imports:columns.chooseUnit') };
  if (!IMPORT_DATE_FIELDS.some(isMapped))
    return { tone: 'warning', subtitle: t('imports:columns.chooseDate') };
  return {
    subtitle: IMPORT_FIELDS.map((field) => columns[mapping[field]])
      .filter(Boolean)
      .join(', '),
  };
}

/** Shows how the file was read, and opens the sheet that corrects each choice. */
export function ImportSettings({ preview, propertyMatches, isDisabled, onCorrect }) {
  const { t } = useTranslation();
  const [openSetting, setOpenSetting] = useState(null);
  const { sheetNames, sheetName, dateOrder } = preview;
  const { propertiesByLabel } = propertyMatches;

  const closeSetting = () => setOpenSetting(null);
  const getPressProps = (setting) => ({ isDisabled, onPress: () => setOpenSetting(setting) });

  return (
    <>
      <RowGroup>
        {sheetNames.length > 1 && (
          <ListRow
            icon="copy-outline"
            title={t('imports:sheets.title')}
            subtitle={t('imports:sheets.summary', { name: sheetName, total: sheetNames.length })}
            {...getPressProps('sheetName')}
          />
        )}
        {propertiesByLabel.size > 0 && (
          <ListRow
            icon="business-outline"
            title={t(
              propertiesByLabel.size > 1 ? 'imports:properties.title' : 'imports:fields.property',
            )}
            {...describeProperties(propertiesByLabel, t)}
            {...getPressProps('properties')}
          />
        )}
        <ListRow
          icon="grid-outline"
          title={t('imports:columns.title')}
          {...describeColumns(preview, t)}
          {...getPressProps('mapping')}
        />
        {preview.isDateOrderAssumed && (
          <ListRow
            icon="calendar-outline"
            tone="warning"
            title={t('imports:dateOrder.title')}
            subtitle={t(`imports:dateOrder.${dateOrder}.assumed`)}
            {...getPressProps('dateOrder')}
          />
        )}
      </RowGroup>

      {openSetting === 'sheetName' && (
        <OptionSheet
          title={t('imports:sheets.title')}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          selectedValue={sheetName}
          onSelect={(name) =>
            onCorrect({ sheetName: name, mapping: undefined, dateOrder: undefined })
          }
          onClose={closeSetting}
        />
      )}
      {openSetting === 'properties' && (
        <PropertyMatchSheet propertyMatches={propertyMatches} onClose={closeSetting} />
      )}
      {openSetting === 'mapping' && (
        <ColumnMappingSheet
          columns={preview.columns}
          mapping={preview.mapping}
          onApply={(mapping) => onCorrect({ mapping })}
          onClose={closeSetting}
        />
      )}
      {openSetting === 'dateOrder' && (
        <OptionSheet
          title={t('imports:dateOrder.title')}
          message={t('imports:dateOrder.message')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`imports:dateOrder.${value}.label`),
            description: t(`imports:dateOrder.${value}.example`),
          }))}
          selectedValue={dateOrder}
          onSelect={(value) => onCorrect({ dateOrder: value })}
          onClose={closeSetting}
        />
      )}
    </>
  );
}
