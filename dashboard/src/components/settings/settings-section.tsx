import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';

interface SettingsSectionProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsSection({
  icon,
  title,
  description,
  children,
}: SettingsSectionProps): ReactNode {
  return (
    <Card className="grid gap-x-8 gap-y-4 p-5 xl:grid-cols-[16rem_1fr]">
      <div className="flex gap-3">
        <IconTile icon={icon} tone="info" />
        <div>
          <h2 className="text-base font-semibold">{title}</h2>
          <p className="text-xs text-muted">{description}</p>
        </div>
      </div>
      <div className="grid min-w-0 gap-4 sm:grid-cols-2">{children}</div>
    </Card>
  );
}
