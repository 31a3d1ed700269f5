'use client';

import type { ReactNode } from 'react';

import { Page } from '@/components/layout/page';
import { PageTabs } from '@/components/layout/page-tabs';
import { AuditFilters } from '@/components/settings/audit/audit-filters';
import { AuditTable } from '@/components/settings/audit/audit-table';
import { CompanySettingsForm } from '@/components/settings/company-settings-form';
import { useSettingsForm } from '@/components/settings/use-settings-form';

export default function SettingsPage(): ReactNode {
  // Held here, so that unsaved edits survive a visit to the other tab.
  const settingsForm = useSettingsForm();
  const tabs = [
    { value: 'company', label: 'Company', content: <CompanySettingsForm {...settingsForm} /> },
    { value: 'audit', label: 'Audit log', filters: <AuditFilters />, content: <AuditTable /> },
  ];
  return (
    <Page title="Settings">
      <PageTabs tabs={tabs} />
    </Page>
  );
}
