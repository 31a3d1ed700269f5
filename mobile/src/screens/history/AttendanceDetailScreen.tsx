import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAttendanceRecords } from '../../api/records';
import {
  ProtectedImage,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Touchable,
} from '../../components/common';
import { DeliveryBanner } from '../../components/records/DeliveryBanner';
import { DetailCard, type Detail } from '../../components/records/DetailCard';
import { PositionPreview } from '../../components/records/PositionPreview';
import { RecordPlaceholderScreen } from '../../components/records/RecordPlaceholderScreen';
import { formatAccuracy } from '../../formatting/quantities';
import { formatFullDateTime } from '../../formatting/time';
import type { RootScreenProps } from '../../navigation/routes';
import type { AttendanceRecord } from '../../services/records/attendance';
import { radii } from '../../theme';
import { ATTENDANCE_APPEARANCES, formatShiftDuration } from './recordDescriptions';

function describePosition({ isInsideSite, accuracyM }: AttendanceRecord): string {
  const accuracy = formatAccuracy(accuracyM);
  return isInsideSite === null
    ? `Accurate to ${accuracy}`
    : `${isInsideSite ? 'Inside' : 'Outside'} the site · ${accuracy}`;
}

function listDetails(record: AttendanceRecord): Detail[] {
  return [
    { label: 'Time', value: formatFullDateTime(record.at) },
    { label: 'On duty', value: record.type === 'out' ? formatShiftDuration(record) : null },
    { label: 'Check-out', value: record.isCheckOutMissing ? 'None recorded' : null },
    { label: 'Site', value: record.siteName },
    { label: 'Position', value: describePosition(record) },
  ];
}

export function AttendanceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AttendanceDetail'>): ReactElement {
  const list = useAttendanceRecords();
  const record = list.records.find(({ id }) => id === route.params.attendanceId);
  if (!record) {
    return <RecordPlaceholderScreen title="Attendance" request={list} />;
  }
  const selfie = record.selfieUrl === null ? null : { url: record.selfieUrl, label: 'Your selfie' };
  return (
    <Screen>
      <ScreenHeader title={ATTENDANCE_APPEARANCES[record.type].title} />
      <ScreenScrollView>
        <DeliveryBanner status={record.deliveryStatus} />
        {selfie && (
          <Touchable
            aria-label="View your selfie"
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos: [selfie], initialIndex: 0 })
            }
          >
            <ProtectedImage {...selfie} style={styles.selfie} />
          </Touchable>
        )}
        <DetailCard details={listDetails(record)} />
        {record.position && <PositionPreview position={record.position} subject="user" />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selfie: { aspectRatio: 1.15, borderRadius: radii.card },
});
