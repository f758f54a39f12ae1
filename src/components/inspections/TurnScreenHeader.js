import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { ScreenHeader } from '../common';

/** A `ScreenHeader` whose subtitle names the unit and its property. */
export function TurnScreenHeader({ title, turn, children }) {
  const { t } = useTranslation();
  const property = useSelector(selectPropertiesById)[turn.propertyId];
  return (
    <ScreenHeader
      title={title}
      subtitle={`${t('common:unit', { unit: turn.unit })} · ${property.name}`}
    >
      {children}
    </ScreenHeader>
  );
}
