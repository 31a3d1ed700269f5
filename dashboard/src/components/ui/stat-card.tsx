import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Card } from './card';

interface StatCardProps {
  label: string;
  icon: LucideIcon;
  value: ReactNode;
  badge?: ReactNode;
  caption?: ReactNode;
}

export function StatCard({ label, icon: Icon, value, badge, caption }: StatCardProps): ReactNode {
  return (
    <Card role="group" aria-label={label}>
      <div className="flex items-center justify-between gap-2 text-muted">
        <span className="truncate">{label}</span>
        <Icon className="size-4 shrink-0" />
      </div>
      <div className="mt-1 flex min-h-10 flex-wrap items-center gap-x-2.5">
        <span className="text-[28px] leading-10 font-semibold">{value}</span>
        {badge}
      </div>
      {caption && <p className="mt-0.5 text-xs text-muted">{caption}</p>}
    </Card>
  );
}

export function StatGrid({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid grid-cols-2 gap-4 xl:grid-cols-4">{children}</div>;
}
