import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import {
  Button,
  ErrorBanner,
  FormTextField,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/common';
import { ConnectionBanner } from '../../components/status/ConnectionBanner';
import { useSession } from '../../hooks/useServices';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../services/rules/textLimits';
import { CategoryField } from './CategoryField';
import { DiscardDraftButton } from './DiscardDraftButton';
import { LocationField } from './LocationField';
import { PhotosField } from './PhotosField';
import { SeverityField } from './SeverityField';
import { useIncidentForm } from './useIncidentForm';

export function ReportIncidentScreen(): ReactElement {
  const draftId = useStore(useSession().incidentDraft.store, state => state.draft.id);
  // The key empties the form with its draft, so a tap during the closing animation submits no copy.
  return <ReportForm key={draftId} />;
}

function ReportForm(): ReactElement {
  const { store } = useSession().incidentDraft;
  const saveError = useStore(store, state => state.saveError);
  const hasPendingPhotos = useStore(store, state => state.pendingPhotoCount > 0);
  const scrollViewRef = useRef<ScrollView>(null);
  const { form, submit } = useIncidentForm(() => scrollViewRef.current?.scrollTo({ y: 0 }));

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={submit.error ?? saveError} />
          <Button
            label="Submit report"
            isLoading={submit.isRunning}
            isDisabled={hasPendingPhotos}
            onPress={submit.run}
          />
        </>
      }
    >
      <ScreenHeader title="Report incident" variant="close" trailing={<DiscardDraftButton />} />
      <ConnectionBanner consequence="This report will send by itself later." />
      <ScreenScrollView ref={scrollViewRef}>
        <CategoryField control={form.control} />
        <SeverityField control={form.control} />
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="What happened?"
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormTextField
          control={form.control}
          name="description"
          label="Description"
          placeholder="What you saw and did (optional)"
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
        <PhotosField />
        <LocationField />
      </ScreenScrollView>
    </Screen>
  );
}
