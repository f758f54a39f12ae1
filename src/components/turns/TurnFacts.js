import { isMoveInAtRisk } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { selectMembersById } from '../../store/slices/workspaceSelectors';
import { FactGrid } from '../common';

export function TurnFacts({ turn, property }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormat();
  const tech = useSelector(selectMembersById)[turn.techId];
  const isAtRisk = isMoveInAtRisk(turn, useToday(turn.propertyId));
  const facts = [
    { label: t('turns:fields.moveOutDate'), value: formatWeekdayDate(turn.moveOutDate) },
    { label: t('turns:fields.readyDate'), value: formatWeekdayDate(turn.readyDate) },
    {
      label: t(isAtRisk ? 'turns:fields.moveInAtRisk' : 'turns:fields.moveInDate'),
      value: turn.moveInDate ? formatWeekdayDate(turn.moveInDate) : t('common:noDate'),
      color: isAtRisk ? 'danger' : 'text',
    },
    { label: t('turns:fields.tech'), value: tech?.name ?? t('turns:unassigned') },
    {
      label: t('turns:fields.originalReadyDate'),
      value: turn.originalReadyDate !== turn.readyDate && formatWeekdayDate(turn.originalReadyDate),
    },
    { label: t('turns:fields.accessNote'), value: turn.accessNote, isWide: true },
    { label: t('properties:fields.address'), value: property.address, isWide: true },
  ];
  return <FactGrid facts={facts} />;
}
