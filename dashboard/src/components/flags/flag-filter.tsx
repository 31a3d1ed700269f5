import type { EvidenceFlag } from '@beatline/api-client';
import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';

import { SelectFilter } from '@/components/filters/select-filter';
import type { SelectOption } from '@/components/ui/select';
import { FLAG_TEXTS } from '@/lib/flags';

export function buildFlagOptions(flags: EvidenceFlag[]): SelectOption<EvidenceFlag>[] {
  return flags.map(flag => ({ value: flag, label: FLAG_TEXTS[flag].label }));
}

export const SHIFT_FLAG_OPTIONS = buildFlagOptions([
  'missingCheckOut',
  'mockLocation',
  'clockSkew',
  'borderline',
  'staleConfiguration',
  'receivedAfterDeactivation',
]);

/** Sets the URL parameter `flag`. */
export function FlagFilter({ options }: { options: SelectOption<EvidenceFlag>[] }): ReactNode {
  return (
    <SelectFilter
      param="flag"
      label="Flag"
      emptyLabel="Flagged or not"
      icon={Flag}
      options={options}
    />
  );
}
