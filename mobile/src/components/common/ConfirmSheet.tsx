import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';

import { createStyleHook, spacing } from '../../theme';
import { AppText } from './AppText';
import { BottomPanel } from './BottomPanel';
import { Button } from './Button';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  children,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.dismissArea} />
        <BottomPanel
          footer={
            <>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </>
          }
        >
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
          {children}
        </BottomPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  title: { marginTop: spacing.sm },
}));
