'use client';

import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { IssueList } from '@/components/issues/issue-list';
import { RaiseIssueDialog } from '@/components/issues/raise-issue-dialog';
import { Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';

export default function IssuesPage(): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const raiseButton = (
    <Button onClick={() => setIsDialogOpen(true)}>
      <Plus />
      Raise issue
    </Button>
  );
  return (
    <Page title="Issues" actions={raiseButton}>
      <IssueList emptyAction={raiseButton} />
      {isDialogOpen && <RaiseIssueDialog onClose={() => setIsDialogOpen(false)} />}
    </Page>
  );
}
