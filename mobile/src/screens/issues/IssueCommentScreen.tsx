import { useState, type ReactElement } from 'react';

import {
  AppText,
  Button,
  ErrorBanner,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showToast,
  TextField,
} from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { recordComment, recordIssueResolution } from '../../services/captures/incidents';
import { MAX_TEXT_LENGTH } from '../../services/rules/textLimits';
import { useCommentDraft } from './useCommentDraft';

const COMMENT_TEXTS = {
  title: 'Add a comment',
  fieldLabel: 'Comment',
  hint: 'Your admins and everyone on this issue can read it.',
  submitLabel: 'Send comment',
  confirmation: 'Comment added',
};
const RESOLUTION_TEXTS = {
  title: 'Mark as resolved',
  fieldLabel: 'Comment (optional)',
  hint: 'Say what you did. Only an admin can reopen the issue.',
  submitLabel: 'Resolve issue',
  confirmation: 'Issue resolved',
};

/** Records a comment, or a resolution with an optional comment. */
export function IssueCommentScreen({
  navigation,
  route,
}: RootScreenProps<'IssueComment'>): ReactElement {
  const { issue, isResolution } = route.params;
  const { outbox } = useSession();
  const [text, setText] = useCommentDraft(issue.id);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const comment = text.trim();
  const texts = isResolution ? RESOLUTION_TEXTS : COMMENT_TEXTS;

  const submit = useAsyncAction(async () => {
    // The button still takes taps during the closing animation.
    if (!navigation.isFocused()) {
      return;
    }
    if (comment !== '') {
      await recordComment(outbox, issue, comment);
      setText('');
    } else if (!isResolution) {
      setWasSubmittedEmpty(true);
      return;
    }
    if (isResolution) {
      await recordIssueResolution(outbox, issue);
    }
    showToast('success', texts.confirmation, { isFullWidth: true });
    navigation.goBack();
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={submit.error} />
          <Button label={texts.submitLabel} isLoading={submit.isRunning} onPress={submit.run} />
        </>
      }
    >
      <ScreenHeader title={texts.title} variant="close" />
      <ScreenScrollView>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {issue.title}
        </AppText>
        <TextField
          label={texts.fieldLabel}
          multiline
          autoFocus={!isResolution}
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
          errorMessage={wasSubmittedEmpty && comment === '' ? 'Enter a comment' : undefined}
        />
        <AppText variant="caption" color="muted">
          {texts.hint}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
