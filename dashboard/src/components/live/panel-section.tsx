import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  aside: ReactNode;
  children: ReactNode;
}

export function PanelSection({ title, aside, children }: PanelSectionProps): ReactNode {
  return (
    <section aria-label={title} className="flex min-h-0 grow flex-col">
      <div className="flex h-10 shrink-0 items-center justify-between px-4 md:h-13">
        <h2 className="text-base font-semibold">{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}
