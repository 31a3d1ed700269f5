import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/common';
import { PhotoGrid } from '../../components/records/PhotoGrid';
import { formatTime } from '../../formatting/time';
import type { CheckpointResult, PatrolRecord } from '../../services/records/patrols';

interface PatrolSelfiesProps {
  patrol: PatrolRecord;
  checkpoints: CheckpointResult[];
}

export function PatrolSelfies({ patrol, checkpoints }: PatrolSelfiesProps): ReactElement | null {
  const photos = [
    { name: 'Start', url: patrol.startSelfieUrl, at: patrol.at },
    ...checkpoints.map(({ name, visit }) => ({ name, url: visit?.selfieUrl, at: visit?.at })),
    { name: 'End', url: patrol.endSelfieUrl, at: patrol.endedAt },
  ].flatMap(({ name, url, at }) =>
    url && at ? [{ url, label: `${name}, ${formatTime(at)}` }] : [],
  );
  return photos.length === 0 ? null : (
    <View>
      <SectionHeader title="Selfies" />
      <PhotoGrid photos={photos} hasCaptions />
    </View>
  );
}
