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

interface ImportRows {
  rows: ImportRow[];
  updateRow: (id: string, changes: Partial<ImportRow>) => void;
  /** Resolves to whether the server accepted every selected row. It is safe to call again. */
  importSelectedRows: () => Promise<boolean>;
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
      isSelected: !candidate.problem,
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
      updateRow(row.id, { isSelected: false, problem: `Not imported: ${reason}.` });
      return false;
    }
  }

  async function importSelectedRows(): Promise<boolean> {
    const results = [];
    try {
      for (const row of rows.filter(({ isSelected }) => isSelected)) {
        results.push(await importRow(row));
      }
    } finally {
      await invalidate('zones', 'checkpoints');
    }
    return results.every(Boolean);
  }

  return { rows, updateRow, importSelectedRows };
}
