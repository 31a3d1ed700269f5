import { createCheckpoint, createZone } from '@beatline/api-client';
import { useState } from 'react';

import { getFieldErrors } from '@/lib/errors';
import { useInvalidateResources } from '@/lib/query/invalidation';
import type { ImportCandidate } from '@/lib/zones/import-candidates';
import { CHECKPOINT_DEFAULTS, getDefaultAlerts } from '@/lib/zones/options';

export interface ImportRow extends ImportCandidate {
  isSelected: boolean;
  isImported: boolean;
}

interface ImportResult {
  importedRows: ImportRow[];
  /** Whether the server accepted every selected row. */
  isComplete: boolean;
}

interface ImportRows {
  rows: ImportRow[];
  updateRow: (id: string, changes: Partial<ImportRow>) => void;
  /** Idempotent: each row keeps its id. */
  importSelectedRows: () => Promise<ImportResult>;
}

async function createRecord({ id, name, kind, positions }: ImportRow): Promise<void> {
  if (kind === 'checkpoint') {
    await createCheckpoint({ body: { id, name, ...positions[0], ...CHECKPOINT_DEFAULTS } });
    return;
  }
  await createZone({
    body: { id, name, kind, shape: 'polygon', polygon: positions, ...getDefaultAlerts(kind) },
  });
}

export function useImportRows(candidates: ImportCandidate[]): ImportRows {
  const invalidate = useInvalidateResources();
  const [rows, setRows] = useState<ImportRow[]>(() =>
    candidates.map(candidate => ({
      ...candidate,
      isSelected: !candidate.errorMessage,
      isImported: false,
    })),
  );

  function updateRow(id: string, changes: Partial<ImportRow>): void {
    setRows(currentRows => currentRows.map(row => (row.id === id ? { ...row, ...changes } : row)));
  }

  async function importRow(row: ImportRow): Promise<boolean> {
    try {
      await createRecord(row);
      updateRow(row.id, { isSelected: false, isImported: true });
      return true;
    } catch (error) {
      const { polygon: reason } = getFieldErrors(error);
      if (!reason) {
        throw error;
      }
      updateRow(row.id, { isSelected: false, errorMessage: `Not imported: ${reason}.` });
      return false;
    }
  }

  async function importSelectedRows(): Promise<ImportResult> {
    const selectedRows = rows.filter(row => row.isSelected);
    const importedRows = [];
    try {
      for (const row of selectedRows) {
        if (await importRow(row)) {
          importedRows.push(row);
        }
      }
    } finally {
      await invalidate('zones', 'checkpoints');
    }
    return { importedRows, isComplete: importedRows.length === selectedRows.length };
  }

  return { rows, updateRow, importSelectedRows };
}
