import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showToast,
} from '../../components/common';
import { useServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStores';
import { usePasswordChangeForm } from './usePasswordChangeForm';

export function ChangePasswordScreen({ isForced = false }: { isForced?: boolean }): ReactElement {
  const { auth } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, isCurrentPasswordKnown, submit } = usePasswordChangeForm(() => {
    showToast('success', 'Password changed', { isFullWidth: true });
    if (!isForced) {
      navigation.goBack();
    }
  });
  const fieldProps = {
    control: form.control,
    icon: 'lock-outline',
    isPassword: true,
    submitBehavior: 'submit',
  } as const;

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={submit.error} />
          <Button label="Save password" isLoading={submit.isRunning} onPress={submit.run} />
        </>
      }
    >
      <ScreenHeader title="Change password" variant={isForced ? 'root' : 'back'} />
      <ScreenScrollView>
        <AppText color="muted">
          {isForced
            ? 'Replace your temporary password with one that only you know.'
            : 'Changing your password signs you out on other phones.'}{' '}
          Use at least 8 characters.
        </AppText>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-off"
            message="You're offline. This needs a connection."
          />
        )}
        {!isCurrentPasswordKnown && (
          <FormTextField
            {...fieldProps}
            name="currentPassword"
            label="Current password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <FormTextField
          {...fieldProps}
          name="newPassword"
          label="New password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <FormTextField
          {...fieldProps}
          name="confirmation"
          label="Confirm password"
          returnKeyType="done"
          onSubmitEditing={submit.run}
        />
        {isForced && <Button variant="link" label="Sign out" onPress={() => auth.signOut()} />}
      </ScreenScrollView>
    </Screen>
  );
}
