import { getLocalDate } from '@keyturn/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CLOSED_PHASE_APPEARANCE } from '../../config/appearance';
import { useFormat } from '../../hooks/useFormat';
import { selectPropertiesById } from '../../store/slices/workspaceSelectors';
import { ListRow, Text } from '../common';

/** A ready or cancelled turn that opens its detail. `figure` is short text such as "6 days". */
export const ClosedTurnRow = memo(function ClosedTurnRow({ turn, figure, figureColor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const property = useSelector(selectPropertiesById)[turn.propertyId];
  // A covered list keeps its rows while a pull removes the property from the member's scope.
  if (!property) return null;

  const title = t('common:unit', { unit: turn.unit });
  const date = formatDate(getLocalDate(turn.closedAt, property.timeZone));
  const details = [property.name, t(`history:closedOn.${turn.phase}`, { date })];

  return (
    <ListRow
      {...CLOSED_PHASE_APPEARANCE[turn.phase]}
      title={title}
      subtitle={details.join('\n')}
      label={[title, ...details, figure].filter(Boolean).join(', ')}
      trailing={
        figure && (
          <Text variant="secondaryStrong" color={figureColor} maxFontSizeMultiplier={1.3}>
            {figure}
          </Text>
        )
      }
      onPress={() => navigation.navigate('TurnDetail', { turnId: turn.id })}
    />
  );
});
