import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, BottomPanel, Button } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../theme';
import { Brand } from './Brand';

export function SplashScreen(): ReactElement {
  const styles = useStyles();
  const { auth } = useServices();
  const restoreError = useStore(auth.store, state => state.restoreError);
  const retry = useAsyncAction(() => auth.restoreSession());
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Brand />
      {restoreError !== null && (
        <BottomPanel
          footer={<Button label="Retry" isLoading={retry.isRunning} onPress={retry.run} />}
        >
          <AppText variant="heading" role="heading">
            Beatline can't read its saved data
          </AppText>
          <AppText color="muted">
            Nothing has been deleted. Try again, or restart your phone.
          </AppText>
        </BottomPanel>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
}));
