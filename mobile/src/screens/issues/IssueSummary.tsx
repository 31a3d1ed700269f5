import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '../../components/common';
import { DetailCard } from '../../components/records/DetailCard';
import { PhotoGrid } from '../../components/records/PhotoGrid';
import { PositionPreview } from '../../components/records/PositionPreview';
import { CATEGORY_APPEARANCES, SEVERITY_APPEARANCES } from '../../formatting/incidents';
import { formatFullDateTime } from '../../formatting/time';
import { useUser } from '../../hooks/useStores';
import type { Issue } from '../../services/records/issues';
import { spacing } from '../../theme';

export function IssueSummary({ issue }: { issue: Issue }): ReactElement {
  const user = useUser();
  const photos = issue.photoUrls.map((url, index) => ({ url, label: `Photo ${index + 1}` }));
  return (
    <>
      <View style={styles.text}>
        <View style={styles.badges}>
          <Badge {...SEVERITY_APPEARANCES[issue.severity]} />
          <Badge {...CATEGORY_APPEARANCES[issue.category]} />
        </View>
        <AppText variant="title" role="heading">
          {issue.title}
        </AppText>
        {issue.description !== '' && <AppText selectable>{issue.description}</AppText>}
      </View>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {issue.position && <PositionPreview position={issue.position} subject="incident" />}
      <DetailCard
        details={[
          { label: 'Reported', value: formatFullDateTime(issue.at) },
          { label: 'Reported by', value: issue.reporterName ?? user.name },
          {
            label: 'Assigned to',
            value: issue.assigneeId === user.id ? 'You' : issue.assigneeName,
          },
          { label: 'Site', value: issue.siteName },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
