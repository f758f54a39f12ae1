import { LOCALES } from '@keyturn/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged, selectPreferences } from '../../store/slices/preferencesSlice';
import { ListRow, OptionSheet } from '../common';

const PREFERENCES = {
  theme: { icon: 'contrast-outline', values: ['system', 'light', 'dark'] },
  language: { icon: 'language-outline', values: ['system', ...LOCALES] },
};

/** @param {{name: 'theme'|'language'}} props */
export function PreferenceRow({ name }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedValue = useSelector(selectPreferences)[name];
  const [isOpen, setIsOpen] = useState(false);
  const { icon, values } = PREFERENCES[name];
  const title = t(`settings:${name}.title`);
  const getLabel = (value) => t(`settings:${name}.${value}`);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          selectedValue={selectedValue}
          onSelect={(value) => dispatch(preferencesChanged({ [name]: value }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
