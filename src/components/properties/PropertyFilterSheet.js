import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { OptionSheet } from '../common';

/** Selects the property that a list is filtered by. `null` stands for all properties. */
export function PropertyFilterSheet({ selectedPropertyId, onSelect, onClose }) {
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);
  const options = [
    { value: null, label: t('common:allProperties'), icon: 'apps-outline' },
    ...properties.map(({ id, name }) => ({ value: id, label: name, icon: 'business-outline' })),
  ];
  return (
    <OptionSheet
      title={t('properties:filterTitle')}
      options={options}
      selectedValue={selectedPropertyId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
