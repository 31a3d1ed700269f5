import type { ReactNode } from 'react';

import { DocumentTitle } from '@/components/layout/document-title';
import { Logo } from '@/components/layout/logo';

import { PatrolIllustration } from './patrol-illustration';

interface AuthPageProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthPage({ title, description, children }: AuthPageProps): ReactNode {
  return (
    <main className="grid min-h-dvh bg-surface lg:grid-cols-2">
      <DocumentTitle title={title} />
      <div className="hidden flex-col items-center justify-center bg-header p-12 text-white lg:flex">
        <div className="w-full max-w-lg">
          <PatrolIllustration />
          <p className="mt-10 text-3xl font-semibold">Every round, on the record.</p>
          <p className="mt-3 text-base text-blue-100">
            See who is on duty, follow patrols as they happen and act on incidents, across all your
            sites.
          </p>
        </div>
      </div>
      <div className="m-auto w-full max-w-102 p-6">
        <div className="mb-8 flex items-center gap-2 text-xl font-semibold">
          <Logo size={40} />
          Beatline
        </div>
        <h1 className="text-2xl font-semibold">{title}</h1>
        <p className="mt-1 mb-6 text-muted">{description}</p>
        {children}
      </div>
    </main>
  );
}
