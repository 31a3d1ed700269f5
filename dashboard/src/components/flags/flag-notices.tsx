import type { EvidenceFlag } from '@beatline/api-client';
import { Flag } from 'lucide-react';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { FLAG_TEXTS } from '@/lib/flags';

export function FlagNotices({ flags }: { flags: readonly EvidenceFlag[] }): ReactNode {
  return flags.map(flag => (
    <Notice key={flag} tone="warning" icon={Flag}>
      <strong className="font-semibold">{FLAG_TEXTS[flag].label}.</strong>{' '}
      {FLAG_TEXTS[flag].explanation}
    </Notice>
  ));
}
