import type { ReactNode } from 'react';

import { DocumentTitle } from './document-title';
import { Logo } from './logo';

/** A centred message outside the shell. */
export function StandalonePage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center p-6">
      <DocumentTitle title={title} />
      <h1 className="flex items-center gap-2 text-xl font-semibold">
        <Logo size={40} />
        Beatline
      </h1>
      {children}
    </main>
  );
}
