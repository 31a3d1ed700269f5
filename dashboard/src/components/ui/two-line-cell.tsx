import type { ReactNode } from 'react';

export function TwoLineCell({ text, detail }: { text: ReactNode; detail?: ReactNode }): ReactNode {
  return (
    <span className="block min-w-0">
      <span className="block truncate">{text}</span>
      {detail && <span className="block truncate text-xs text-muted">{detail}</span>}
    </span>
  );
}
