import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, FocusedStatusBar } from '../../components/common';
import { createStyleHook, radii, spacing } from '../../theme';
import { Brand } from './Brand';
import { SignInForm } from './SignInForm';

const FULL_BRAND_MIN_WINDOW_HEIGHT = 760;

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar isOnDarkBackground />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Brand isCompact={height < FULL_BRAND_MIN_WINDOW_HEIGHT} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View>
            <AppText variant="title" role="heading">
              Sign in
            </AppText>
            <AppText color="muted">Use the details your admin gave you.</AppText>
          </View>
          <SignInForm />
          <AppText variant="caption" color="muted" align="center">
            Forgot your password? Ask your admin.
          </AppText>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  sheet: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
