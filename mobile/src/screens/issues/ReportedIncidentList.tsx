import type { ReactElement } from 'react';

import { useIncidentRecords } from '../../api/records';
import { EmptyState } from '../../components/common';
import { IncidentRow } from '../../components/records/IncidentRow';
import { RecordList } from '../../components/records/RecordList';

export function ReportedIncidentList(): ReactElement {
  const list = useIncidentRecords();
  return (
    <RecordList
      list={list}
      RowComponent={IncidentRow}
      emptyState={
        <EmptyState
          icon="warning-amber"
          title="No reports yet"
          message="Report an incident from Home, and follow its progress here."
        />
      }
    />
  );
}
