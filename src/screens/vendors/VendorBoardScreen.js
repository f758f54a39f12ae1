import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  CardSeparator,
  Chip,
  ChipRow,
  EmptyState,
  List,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { InboxButton } from '../../components/inbox/InboxButton';
import { JobCard } from '../../components/vendors/JobCard';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectFinishedJobs, selectOpenJobs } from '../../store/slices/vendorSelectors';
import { selectWorkspace } from '../../store/slices/workspaceSelectors';
import { SPACING } from '../../theme';

const FILTER_ROW_STYLE = { marginTop: -SPACING.tiny, marginBottom: SPACING.small };

function renderJob({ item }) {
  return <JobCard job={item} />;
}

/** The Board of a Vendor: one card for each of their jobs. */
export function VendorBoardScreen() {
  const { t } = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const jobsByFilter = {
    open: useFocusedSelector(selectOpenJobs),
    finished: useFocusedSelector(selectFinishedJobs),
  };
  const [selectedFilter, setSelectedFilter] = useState('open');
  const hasJobs = jobsByFilter.open.length + jobsByFilter.finished.length > 0;

  const header = (
    <ScreenHeader isRoot title={t('common:tabs.Board')} subtitle={workspace?.name}>
      <InboxButton />
    </ScreenHeader>
  );
  const filters = (
    <ChipRow>
      {Object.entries(jobsByFilter).map(([filter, jobs]) => (
        <Chip
          key={filter}
          label={`${t(`vendors:board.${filter}.label`)} ${jobs.length}`}
          isSelected={filter === selectedFilter}
          onPress={() => setSelectedFilter(filter)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen header={header}>
      <List
        data={jobsByFilter[selectedFilter]}
        renderItem={renderJob}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={hasJobs ? filters : null}
        ListHeaderComponentStyle={FILTER_ROW_STYLE}
        emptyState={
          <EmptyState
            icon="briefcase"
            title={t(`vendors:board.${selectedFilter}.emptyTitle`)}
            message={t(`vendors:board.${selectedFilter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
