'use client';

import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { PageTabs } from '@/components/layout/page-tabs';
import { AuditFilters } from '@/components/settings/audit/audit-filters';
import { AuditTable } from '@/components/settings/audit/audit-table';
import { CompanySettingsForm } from '@/components/settings/company-settings-form';

const TABS = [
  { value: 'company', label: 'Company', content: <CompanySettingsForm /> },
  { value: 'audit', label: 'Audit log', filters: <AuditFilters />, content: <AuditTable /> },
];

export default function SettingsPage(): ReactNode {
  return (
    <Page title="Settings">
      <PageTabs tabs={TABS} />
    </Page>
  );
}
