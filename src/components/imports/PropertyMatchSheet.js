import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectProperties } from '../../store/slices/workspaceSelectors';
import { Button, Field, Notice, OptionSheet, PickerBox, Sheet } from '../common';

/** More labels than this mean that the wrong column is mapped as the property. */
const MAX_LABEL_COUNT = 100;

function PropertyOptionSheet({ label, propertyMatches, onClose }) {
  const { t } = useTranslation();
  const properties = useSelector(selectProperties);
  const options = properties.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: 'business-outline',
  }));
  const skipOption = {
    value: null,
    label: t('imports:properties.skip'),
    icon: 'remove-circle-outline',
  };

  return (
    <OptionSheet
      title={label ?? t('imports:properties.choose')}
      options={label === null ? options : [...options, skipOption]}
      selectedValue={propertyMatches.propertiesByLabel.get(label)?.id ?? null}
      onSelect={(propertyId) => propertyMatches.chooseProperty(label, propertyId)}
      onClose={onClose}
    />
  );
}

/** Chooses the property of the whole file, or of each name in its property column. */
export function PropertyMatchSheet({ propertyMatches, onClose }) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(null);
  const { propertiesByLabel } = propertyMatches;
  const labels = [...propertiesByLabel.keys()];

  if (labels.length === 1) {
    return (
      <PropertyOptionSheet label={labels[0]} propertyMatches={propertyMatches} onClose={onClose} />
    );
  }
  return (
    <>
      <Sheet
        title={t('imports:properties.title')}
        message={t('imports:properties.message')}
        actions={<Button label={t('common:done')} onPress={onClose} />}
        onClose={onClose}
      >
        {labels.length > MAX_LABEL_COUNT && (
          <Notice
            tone="warning"
            message={t('imports:properties.tooMany', { limit: MAX_LABEL_COUNT })}
          />
        )}
        {labels.slice(0, MAX_LABEL_COUNT).map((label, index) => {
          const fieldLabel = label ?? t('imports:properties.unlabelled');
          return (
            <Field key={fieldLabel} label={fieldLabel}>
              <PickerBox
                label={fieldLabel}
                icon="business-outline"
                valueText={propertiesByLabel.get(label)?.name}
                placeholder={t('imports:properties.skip')}
                onPress={() => setEditedIndex(index)}
              />
            </Field>
          );
        })}
      </Sheet>
      {editedIndex !== null && (
        <PropertyOptionSheet
          label={labels[editedIndex]}
          propertyMatches={propertyMatches}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
