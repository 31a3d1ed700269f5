import type { ReactElement } from 'react';

import { useIncidentRecords } from '../../api/records';
import { EmptyState } from '../../components/common';
import { IncidentRow } from '../../components/records/IncidentRow';
import { RecordList } from '../../components/records/RecordList';
import { useSnapshot } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';

export function ReportedIncidentList(): ReactElement {
  const navigation = useRootNavigation();
  const list = useIncidentRecords();
  const isSnapshotLoaded = useSnapshot() !== null;
  const reportAction = {
    label: 'Report an incident',
    onPress: () => navigation.navigate('ReportIncident'),
  };
  return (
    <RecordList
      list={list}
      RowComponent={IncidentRow}
      emptyState={
        <EmptyState
          icon="warning-amber"
          title="No reports yet"
          message="Follow the progress of your reports here."
          action={isSnapshotLoaded ? reportAction : undefined}
        />
      }
    />
  );
}
