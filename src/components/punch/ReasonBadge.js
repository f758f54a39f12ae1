import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../common';

const ICONS_BY_REASON = {
  doneBeforeTurn: 'checkmark-done',
  notAccessible: 'lock-closed',
  notApplicable: 'remove-circle',
  other: 'document-text',
};

/** The preset reason that replaced a photo. Renders nothing without `reasonCode`. */
export function ReasonBadge({ reasonCode }) {
  const { t } = useTranslation();
  if (!reasonCode) return null;
  return (
    <BadgeRow>
      <Badge icon={ICONS_BY_REASON[reasonCode]} label={t(`common:reasons.${reasonCode}`)} />
    </BadgeRow>
  );
}
