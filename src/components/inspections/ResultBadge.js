import { useTranslation } from 'react-i18next';
import { RESULT_APPEARANCE } from '../../config/appearance';
import { Badge } from '../common';

/** A badge in the tone of `result`. `label` defaults to the result's name. */
export function ResultBadge({ result, label }) {
  const { t } = useTranslation();
  const { tone, icon } = RESULT_APPEARANCE[result];
  return <Badge tone={tone} icon={icon} label={label ?? t(`inspections:results.${result}`)} />;
}
