import type { ReactNode } from 'react';

export interface LegendEntry {
  label: string;
  color: string;
}

export function LegendLabel({ label, color }: LegendEntry): ReactNode {
  return (
    <span className="flex items-center gap-1.5 text-xs text-muted">
      <span className="size-2.5 rounded-[3px]" style={{ background: color }} />
      {label}
    </span>
  );
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <div className="flex flex-wrap gap-x-3.5">
      {entries.map(entry => (
        <LegendLabel key={entry.label} {...entry} />
      ))}
    </div>
  );
}
