import { useState, type ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  ConfirmSheet,
  ErrorBanner,
  showToast,
  TextField,
} from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { recordComment, recordIssueResolution } from '../../services/captures/incidents';
import { isUnresolved } from '../../services/records/incidents';
import type { Issue } from '../../services/records/issues';
import { useCommentDraft } from './useCommentDraft';

const MAX_COMMENT_LENGTH = 5000;

const SHEET_TEXTS = {
  comment: {
    title: 'Add a comment',
    message: 'Your admins and everyone on this issue can read it.',
    confirmLabel: 'Send comment',
  },
  resolution: {
    title: 'Mark as resolved?',
    message: 'Only an admin can reopen it.',
    confirmLabel: 'Resolve issue',
  },
};

type SheetMode = keyof typeof SHEET_TEXTS;

interface IssueActionsProps {
  issue: Issue;
  onRecorded(): void;
}

export function IssueActions({ issue, onRecorded }: IssueActionsProps): ReactElement {
  const { outbox, user } = useSession();
  const [text, setText] = useCommentDraft(issue.id);
  const [mode, setMode] = useState<SheetMode>('comment');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const comment = text.trim();
  const isResolvable = issue.assigneeId === user.id && isUnresolved(issue);

  const submit = useAsyncAction(async () => {
    if (comment !== '') {
      await recordComment(outbox, issue, comment);
      setText('');
    } else if (mode === 'comment') {
      setWasSubmittedEmpty(true);
      return;
    }
    if (mode === 'resolution' && isResolvable) {
      await recordIssueResolution(outbox, issue);
    }
    closeSheet();
    showToast('success', mode === 'comment' ? 'Comment added' : 'Issue resolved');
    onRecorded();
  });

  function openSheet(newMode: SheetMode): void {
    setMode(newMode);
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
    setWasSubmittedEmpty(false);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="chat-bubble-outline"
          label="Add comment"
          onPress={() => openSheet('comment')}
        />
        {isResolvable && (
          <Button icon="task-alt" label="Mark resolved" onPress={() => openSheet('resolution')} />
        )}
      </ButtonRow>
      <ConfirmSheet
        {...SHEET_TEXTS[mode]}
        isVisible={isSheetVisible}
        isLoading={submit.isRunning}
        onConfirm={submit.run}
        onCancel={closeSheet}
      >
        <TextField
          label={mode === 'comment' ? 'Comment' : 'Comment (optional)'}
          multiline
          autoFocus={mode === 'comment'}
          maxLength={MAX_COMMENT_LENGTH}
          value={text}
          onChangeText={setText}
          errorMessage={wasSubmittedEmpty && comment === '' ? 'Enter a comment' : undefined}
        />
        <ErrorBanner error={submit.error} />
      </ConfirmSheet>
    </>
  );
}
