import { isTurnClosed, PHASE_SEQUENCE } from '@keyturn/domain';

function describeCreation({ moveOutDate, readyDate, itemCount }, { t, formatDate }) {
  const dates = { moveOutDate: formatDate(moveOutDate), readyDate: formatDate(readyDate) };
  return {
    icon: 'key',
    tone: 'info',
    title: t('activity:turnCreated', { count: itemCount }),
    details: [t('activity:turnDates', dates)],
  };
}

function describeEdit({ changedFields, techName }, { t, formatDate }) {
  const { unit, moveOutDate, moveInDate, techId, accessNote } = changedFields;
  const describeField = (field, value) =>
    t(`activity:turnFields.${field}.${value ? 'set' : 'cleared'}`, { value });
  const details = [
    unit && t('activity:turnFields.unit', unit),
    techId && describeField('tech', techName),
    moveOutDate && describeField('moveOutDate', formatDate(moveOutDate.to)),
    moveInDate && describeField('moveInDate', moveInDate.to && formatDate(moveInDate.to)),
    accessNote && describeField('accessNote', accessNote.to),
  ].filter(Boolean);
  const texts =
    details.length === 1 ? { title: details[0] } : { title: t('activity:turnEdited'), details };
  return { icon: 'create', tone: 'neutral', note: accessNote?.to, ...texts };
}

function describePhaseChange({ fromPhase, toPhase, withoutInspection }, { t }) {
  if (toPhase === 'ready') {
    const title = t(
      withoutInspection ? 'activity:phase.readyWithoutInspection' : 'activity:phase.ready',
    );
    return { icon: 'checkmark-done', tone: 'success', title };
  }
  if (toPhase === 'cancelled') {
    return { icon: 'close', tone: 'danger', title: t('activity:phase.cancelled') };
  }

  const phase = t(`common:phases.${toPhase}`);
  if (isTurnClosed({ phase: fromPhase })) {
    return { icon: 'refresh', tone: 'warning', title: t('activity:phase.reopened', { phase }) };
  }
  if (PHASE_SEQUENCE.indexOf(toPhase) < PHASE_SEQUENCE.indexOf(fromPhase)) {
    return { icon: 'arrow-back', tone: 'warning', title: t('activity:phase.back', { phase }) };
  }
  return { icon: 'arrow-forward', tone: 'info', title: t('activity:phase.forward', { phase }) };
}

function describeComment({ text }, { t }) {
  return { icon: 'chatbubble', tone: 'info', title: t('activity:commentAdded'), note: text };
}

export const turnDescribers = {
  turnCreated: describeCreation,
  turnEdited: describeEdit,
  phaseChanged: describePhaseChange,
  commentAdded: describeComment,
};
