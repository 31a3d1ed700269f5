'use client';

import type { ReactNode } from 'react';

import { AuthPage } from '@/components/auth/auth-page';
import { ChangePasswordForm } from '@/components/auth/change-password-form';
import { Button } from '@/components/ui/button';
import { Toaster } from '@/components/ui/toaster';
import { openReturnPath, signOut } from '@/lib/access';

export default function ChangePasswordPage(): ReactNode {
  return (
    <AuthPage
      title="Choose a new password"
      description="Replace your temporary password with one that only you know."
    >
      <ChangePasswordForm currentPasswordLabel="Temporary password" onChanged={openReturnPath} />
      <Button variant="ghost" className="mt-2 w-full" onClick={signOut}>
        Sign out
      </Button>
      <Toaster />
    </AuthPage>
  );
}
