import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Button, Icon, type IconName } from '../common';
import { CameraOverlay } from './CameraOverlay';

interface CameraNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry?(): void;
}

/** Replaces the preview of a `CameraLayout` when it cannot be shown. */
export function CameraNotice({ icon, title, message, onRetry }: CameraNoticeProps): ReactElement {
  return (
    <CameraOverlay>
      <Icon name={icon} size={36} color="onFill" />
      <AppText variant="bodyStrong" color="onFill" align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="caption" color="onHeaderMuted" align="center" maxFontSizeMultiplier={1.5}>
        {message}
      </AppText>
      {onRetry && (
        <Button variant="secondary" label="Retry" onPress={onRetry} style={styles.retry} />
      )}
    </CameraOverlay>
  );
}

const styles = StyleSheet.create({
  retry: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
