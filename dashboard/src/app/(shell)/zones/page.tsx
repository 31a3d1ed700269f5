'use client';

import type { Position } from '@beatline/api-client';
import { Plus, Upload } from 'lucide-react';
import dynamic from 'next/dynamic';
import { type ReactNode, useState } from 'react';

import { Page } from '@/components/layout/page';
import { MapPageSkeleton } from '@/components/map/map-page-skeleton';
import { Button } from '@/components/ui/button';
import { ZoneImportDialog } from '@/components/zones/import/zone-import-dialog';
import { PrintCodesButton } from '@/components/zones/print-codes-button';
import { EDITOR_TABS, type EditorSelection } from '@/components/zones/selection';
import { useUrlParam } from '@/lib/hooks/use-url-params';

const ZonesWorkspace = dynamic(
  async () => (await import('@/components/zones/zones-workspace')).ZonesWorkspace,
  { ssr: false, loading: MapPageSkeleton },
);

export default function ZonesPage(): ReactNode {
  const tabValue = useUrlParam('tab');
  const tab = EDITOR_TABS.find(({ value }) => value === tabValue) ?? EDITOR_TABS[0];
  const [selection, setSelection] = useState<EditorSelection>();
  const [isImportOpen, setIsImportOpen] = useState(false);
  const [importedPositions, setImportedPositions] = useState<Position[]>();

  const actions = (
    <>
      <Button variant="secondary" onClick={() => setIsImportOpen(true)}>
        <Upload />
        Import
      </Button>
      {tab.value === 'checkpoints' && <PrintCodesButton />}
      <Button onClick={() => setSelection({ tab: tab.value })}>
        <Plus />
        {tab.addLabel}
      </Button>
    </>
  );

  return (
    <Page title="Zones" actions={!selection && actions} isFullBleed>
      <ZonesWorkspace
        selection={selection}
        onSelect={setSelection}
        importedPositions={importedPositions}
      />
      {isImportOpen && (
        <ZoneImportDialog onImport={setImportedPositions} onClose={() => setIsImportOpen(false)} />
      )}
    </Page>
  );
}
