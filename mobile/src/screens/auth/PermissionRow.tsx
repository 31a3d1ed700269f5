import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, ListRow, type IconName, type RowPosition } from '../../components/common';
import type { PermissionName } from '../../device/permissions';
import { useServices } from '../../hooks/useServices';
import { usePermission } from '../../hooks/useStores';

interface PermissionText {
  icon: IconName;
  title: string;
  purpose: string;
  /** Shown once the user has refused. */
  consequence: string;
}

const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  location: {
    icon: 'my-location',
    title: 'Precise location',
    purpose: "Shows that you're on site and at each checkpoint.",
    consequence: "Without it you can't check in or patrol.",
  },
  backgroundLocation: {
    icon: 'route',
    title: 'Background location',
    purpose: 'Keeps recording with the screen off. Choose "Always" or "All the time".',
    consequence: 'Without it your patrol is recorded only while Beatline is open.',
  },
  camera: {
    icon: 'photo-camera',
    title: 'Camera',
    purpose: 'For selfies, QR codes and incident photos.',
    consequence: "Without it you can't take the selfies for attendance and patrols.",
  },
  photos: {
    icon: 'photo-library',
    title: 'Photos',
    purpose: 'Adds the photos that you pick to a report.',
    consequence: 'You can still take incident photos with the camera.',
  },
  notifications: {
    icon: 'notifications-none',
    title: 'Notifications',
    purpose: 'Tells you when a round is due.',
    consequence: "Without them you won't be reminded of rounds.",
  },
};

export function PermissionRow({
  name,
  ...rowPosition
}: { name: PermissionName } & RowPosition): ReactElement {
  const { device } = useServices();
  const status = usePermission(name);
  const isLocationGranted = usePermission('location') === 'granted';
  const { icon, title, purpose, consequence } = PERMISSION_TEXTS[name];
  const isBlocked = status === 'blocked';
  const actionLabel = isBlocked ? 'Settings' : 'Allow';
  const requestedName = name === 'backgroundLocation' && !isLocationGranted ? 'location' : name;

  return (
    <ListRow
      {...rowPosition}
      icon={icon}
      tone={isBlocked ? 'warning' : 'info'}
      title={title}
      subtitle={isBlocked ? consequence : purpose}
      trailing={
        status === 'granted' ? (
          <Badge tone="success" label="Allowed" />
        ) : (
          <Button
            variant="link"
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            style={styles.action}
            onPress={() => device.requestPermission(requestedName)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // A label narrower than the touch target still ends at the row's edge.
  action: { justifyContent: 'flex-end' },
});
