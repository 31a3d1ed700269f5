import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAssignedIssues } from '../../api/issues';
import { Button, Card, SectionHeader } from '../../components/common';
import { IssueRow } from '../../components/records/IssueRow';
import { NoOpenIssues } from '../../components/records/NoOpenIssues';
import { useRootNavigation } from '../../navigation/routes';
import { isUnresolved } from '../../services/records/incidents';

const MAX_ROW_COUNT = 3;

export function IssuesSection(): ReactElement {
  const navigation = useRootNavigation();
  const issues = useAssignedIssues().filter(isUnresolved).slice(0, MAX_ROW_COUNT);
  return (
    <View>
      <SectionHeader
        title="Assigned to you"
        trailing={
          issues.length > 0 && (
            <Button
              variant="link"
              label="See all"
              onPress={() =>
                navigation.navigate('Main', { screen: 'Issues', params: { scope: 'assigned' } })
              }
            />
          )
        }
      />
      {issues.length === 0 && (
        <Card>
          <NoOpenIssues />
        </Card>
      )}
      {issues.map((issue, index) => (
        <IssueRow key={issue.id} issue={issue} index={index} rowCount={issues.length} />
      ))}
    </View>
  );
}
