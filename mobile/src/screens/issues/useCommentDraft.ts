import { useEffect, useState } from 'react';

import { useSession } from '../../hooks/useServices';
import { ignoreFailure } from '../../services/scheduling/ignoreFailure';

/** Holds the unsent comment on an issue. It survives leaving the screen and a restart. */
export function useCommentDraft(issueId: string): [string, (text: string) => void] {
  const { drafts } = useSession();
  const storageKey = `comment/${issueId}`;
  const [text, setText] = useState('');

  useEffect(() => {
    async function restoreText(): Promise<void> {
      const storedText = await drafts.readValue<string>(storageKey);
      setText(typedText => typedText || (storedText ?? ''));
    }
    void ignoreFailure(restoreText());
  }, [drafts, storageKey]);

  function updateText(newText: string): void {
    setText(newText);
    void ignoreFailure(
      newText === '' ? drafts.removeValues([storageKey]) : drafts.writeValue(storageKey, newText),
    );
  }

  return [text, updateText];
}
