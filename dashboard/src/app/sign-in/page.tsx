'use client';

import { type ReactNode, Suspense } from 'react';

import { AuthPage } from '@/components/auth/auth-page';
import { SignInForm } from '@/components/auth/sign-in-form';
import { Skeleton } from '@/components/ui/skeleton';

export default function SignInPage(): ReactNode {
  return (
    <AuthPage title="Sign in" description="For company admins. Guards use the phone app.">
      <Suspense fallback={<Skeleton className="h-70.5" />}>
        <SignInForm />
      </Suspense>
      <p className="mt-4 text-xs text-muted">
        Forgotten your password? Another admin can reset it.
      </p>
    </AuthPage>
  );
}
