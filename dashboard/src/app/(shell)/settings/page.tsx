'use client';

import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { CompanySettingsForm } from '@/components/settings/company-settings-form';

export default function SettingsPage(): ReactNode {
  return (
    <Page title="Settings">
      <CompanySettingsForm />
    </Page>
  );
}
