import { Search } from 'lucide-react';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Input } from '@/components/ui/input';
import { mergeClassNames } from '@/lib/class-names';
import { TYPING_DEBOUNCE_MS } from '@/lib/hooks/use-debounced-value';
import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';

/** Sets the URL parameter `search` after a pause in typing. */
export function SearchFilter({
  label,
  className,
}: {
  label: string;
  className?: string;
}): ReactNode {
  const search = useUrlParam('search') ?? '';
  // The typed text is shown until the input loses focus; at other times the URL is the source.
  const [draft, setDraft] = useState<string | null>(null);
  const timerId = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerId.current), []);

  function handleChange(text: string): void {
    setDraft(text);
    clearTimeout(timerId.current);
    timerId.current = setTimeout(() => setUrlParams({ search: text.trim() }), TYPING_DEBOUNCE_MS);
  }

  function commitDraft(): void {
    clearTimeout(timerId.current);
    if (draft !== null && draft.trim() !== search) {
      setUrlParams({ search: draft.trim() });
    }
    setDraft(null);
  }

  return (
    <div className={mergeClassNames('relative w-60', className)}>
      <Search className="pointer-events-none absolute top-2.5 left-3 size-4 text-muted" />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        className="pl-9"
        value={draft ?? search}
        onChange={event => handleChange(event.target.value)}
        onBlur={commitDraft}
      />
    </div>
  );
}
