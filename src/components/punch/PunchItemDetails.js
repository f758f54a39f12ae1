import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { areRowListsEqual, selectItemEvidence } from '../../store/slices/punchSelectors';
import { NoteBubble } from '../activity/NoteBubble';
import { Card, Text } from '../common';
import { PhotoStrip } from '../photos/PhotoStrip';
import { ReasonBadge } from './ReasonBadge';
import { useReworkSource } from './useReworkSource';

/** All evidence of a punch item, which a reopen keeps, and the failed result behind a rework item. */
export function PunchItemDetails({ item }) {
  const evidence = useSelector((state) => selectItemEvidence(state, item), areRowListsEqual);
  const rework = useReworkSource(item);
  return (
    <>
      <PhotoStrip
        turnId={item.turnId}
        photos={evidence.filter(({ type }) => type === 'photo')}
        size={80}
      />
      {evidence.map(({ id, reasonCode, note }) => (
        <Fragment key={id}>
          <ReasonBadge reasonCode={reasonCode} />
          <NoteBubble text={note} />
        </Fragment>
      ))}
      {rework && (
        <Card stripeTone="danger">
          <Text variant="secondary">{rework.description}</Text>
          <PhotoStrip turnId={item.turnId} photos={rework.photos} />
        </Card>
      )}
    </>
  );
}
