import { Check, QrCode } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { Input } from '@/components/ui/input';
import { Select } from '@/components/ui/select';
import { MAX_NAME_LENGTH } from '@/lib/field-schemas';
import { ZONE_KIND_OPTIONS } from '@/lib/zones/options';

import type { ImportRow } from './use-import-rows';

interface PreviewRowProps {
  row: ImportRow;
  isLocked: boolean;
  onChange: (changes: Partial<ImportRow>) => void;
}

function KindCell({ row, isLocked, onChange }: PreviewRowProps): ReactNode {
  if (row.isImported) {
    return (
      <Badge tone="success" icon={Check}>
        Imported
      </Badge>
    );
  }
  if (row.kind === 'checkpoint') {
    return <Badge icon={QrCode}>Checkpoint</Badge>;
  }
  return (
    <Select
      aria-label={`Kind of ${row.name}`}
      options={ZONE_KIND_OPTIONS}
      value={row.kind}
      disabled={isLocked}
      className="w-full"
      onChange={kind => onChange({ kind })}
    />
  );
}

export function PreviewRow({ row, isLocked, onChange }: PreviewRowProps): ReactNode {
  const isDisabled = isLocked || row.isImported || Boolean(row.errorMessage);
  const isNameMissing = row.isSelected && !row.name.trim();
  const errorMessage = isNameMissing ? 'Enter a name.' : row.errorMessage;

  return (
    <li className="grid grid-cols-[auto_1fr_9.5rem] items-center justify-items-start gap-x-2.5 gap-y-1.5 border-b p-3">
      <Checkbox
        aria-label={`Import ${row.name}`}
        checked={row.isSelected}
        disabled={isDisabled}
        onCheckedChange={isSelected => onChange({ isSelected })}
      />
      <Input
        aria-label="Name"
        aria-invalid={isNameMissing}
        value={row.name}
        maxLength={MAX_NAME_LENGTH}
        disabled={isDisabled}
        onChange={event => onChange({ name: event.target.value })}
      />
      <KindCell row={row} isLocked={isDisabled} onChange={onChange} />
      {errorMessage && (
        <p role="alert" className="col-[2/-1] text-xs text-danger-text">
          {errorMessage}
        </p>
      )}
      {row.hasHole && !errorMessage && (
        <p className="col-[2/-1] text-xs text-warning-text">
          This area has a hole. Only its outer ring is imported, so the hole counts as inside.
        </p>
      )}
    </li>
  );
}
