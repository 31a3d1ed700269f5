import { useState, type ReactElement } from 'react';

import { useAttendanceRecords, useIncidentRecords, usePatrolRecords } from '../../api/records';
import {
  ChipGroup,
  EmptyState,
  Screen,
  ScreenHeader,
  type ChipOption,
} from '../../components/common';
import { RecordList } from '../../components/records/RecordList';
import { useRootNavigation } from '../../navigation/routes';
import { mergePagedLists } from '../../services/records/pagedLists';
import { HistoryRow, type HistoryRecord } from './HistoryRow';
import { WeekSummaryCard } from './WeekSummaryCard';

type HistoryFilter = 'all' | HistoryRecord['kind'];

const FILTERS: ChipOption<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'attendance', label: 'Attendance' },
  { value: 'patrol', label: 'Patrols' },
  { value: 'incident', label: 'Incidents' },
];

const EMPTY_TEXTS: Record<HistoryFilter, { title: string; message: string }> = {
  all: { title: 'Nothing here yet', message: 'Your shifts, patrols and reports show up here.' },
  attendance: { title: 'No shifts yet', message: 'Your check-ins and check-outs show up here.' },
  patrol: { title: 'No patrols yet', message: 'Walk a patrol, then replay it here.' },
  incident: { title: 'No reports yet', message: 'Incidents that you report show up here.' },
};

export function HistoryScreen(): ReactElement {
  const navigation = useRootNavigation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const lists = {
    attendance: useAttendanceRecords(),
    patrol: usePatrolRecords(),
    incident: useIncidentRecords(),
  };

  return (
    <Screen>
      <ScreenHeader title="My history" variant="root" />
      <RecordList
        list={mergePagedLists<HistoryRecord>(
          filter === 'all' ? Object.values(lists) : [lists[filter]],
        )}
        RowComponent={HistoryRow}
        header={
          <>
            <WeekSummaryCard />
            <ChipGroup<HistoryFilter>
              label="Records to show"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="history"
            {...EMPTY_TEXTS[filter]}
            action={{
              label: 'Go to Home',
              onPress: () => navigation.navigate('Main', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
