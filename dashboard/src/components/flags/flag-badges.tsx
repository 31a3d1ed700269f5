import type { EvidenceFlag } from '@beatline/api-client';
import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Popover } from '@/components/ui/popover';
import { FLAG_TEXTS } from '@/lib/flags';

/** One badge a flag. Each opens its explanation, by touch and keyboard too. */
export function FlagBadges({ flags }: { flags: readonly EvidenceFlag[] }): ReactNode {
  if (flags.length === 0) {
    return null;
  }
  return (
    <span className="flex flex-wrap gap-1">
      {flags.map(flag => {
        const { label, explanation } = FLAG_TEXTS[flag];
        const trigger = (
          <button type="button" title={explanation} className="flex rounded-full">
            <Badge tone="warning" icon={Flag}>
              {label}
            </Badge>
          </button>
        );
        return (
          <Popover key={flag} label={label} trigger={trigger} className="w-72 p-3">
            {explanation}
          </Popover>
        );
      })}
    </span>
  );
}
