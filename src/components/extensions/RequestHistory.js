import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme';
import { RowGroup, Section, Text } from '../common';
import { RequestStatusBadge } from './RequestStatusBadge';
import { useAuthor } from './useAuthor';

function Remark({ name, text }) {
  if (!text) return null;
  return (
    <Text variant="secondary">
      <Text variant="secondaryStrong">{name}: </Text>
      {text}
    </Text>
  );
}

function ClosedRequestRow({ request }) {
  const { formatDate } = useFormat();
  const requester = useAuthor(request.requestedBy);
  const decider = useAuthor(request.decidedBy, request.decidedAt);
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{`${formatDate(request.previousDate)} → ${formatDate(request.proposedDate)}`}</Text>
        <RequestStatusBadge status={request.status} />
      </View>
      <Text variant="secondary" color="mutedText">
        {decider.byline}
      </Text>
      <Remark name={requester.name} text={request.reason} />
      <Remark name={decider.name} text={request.decisionNote} />
    </View>
  );
}

/** The approved, rejected and withdrawn `requests` of a turn, newest first. */
export function RequestHistory({ requests }) {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  const sortedRequests = [...requests].sort(
    (a, b) => Date.parse(b.decidedAt) - Date.parse(a.decidedAt),
  );
  return (
    <Section title={t('extensions:history')}>
      <RowGroup>
        {sortedRequests.map((request) => (
          <ClosedRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.tiny, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
});
