import type { CheckpointResponse, ZoneKind, ZoneResponse } from '@beatline/api-client';
import { Footprints, Image, LandPlot, type LucideIcon, QrCode, ShieldAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { SearchFilter } from '@/components/filters/search-filter';
import { SidePanel } from '@/components/map-editor/map-workspace';
import { RecordList, type RowContent } from '@/components/map-editor/record-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { formatDistance } from '@/lib/format';
import { setUrlParams, useUrlOption } from '@/lib/hooks/use-url-params';
import { useCheckpoints, useSitePlans, useZones } from '@/lib/query/configuration';
import { VERIFICATION_TEXTS, ZONE_KIND_TEXTS } from '@/lib/zones/options';

import { EDITOR_TABS, type EditorSelection } from './selection';

const ZONE_TILES: Record<ZoneKind, Pick<RowContent, 'icon' | 'tone'>> = {
  site: { icon: LandPlot, tone: 'info' },
  restricted: { icon: ShieldAlert, tone: 'danger' },
  patrolArea: { icon: Footprints, tone: 'success' },
};

const EMPTY_STATES: Record<
  EditorSelection['tab'],
  { icon: LucideIcon; title: string; description: string; actionLabel: string }
> = {
  zones: {
    icon: LandPlot,
    title: 'No zones yet',
    description: 'Move the map to your site, then draw its boundary. Guards check in inside it.',
    actionLabel: 'Draw your site',
  },
  checkpoints: {
    icon: QrCode,
    title: 'No checkpoints yet',
    description: 'Checkpoints are the places that a guard must reach on a patrol.',
    actionLabel: 'Place a checkpoint',
  },
  plans: {
    icon: Image,
    title: 'No site plan yet',
    description: "A plan or aerial picture lies under every map, on guards' phones too.",
    actionLabel: 'Upload a plan',
  },
};

function describeZone({ kind, alertOnEnter, alertOnExit }: ZoneResponse): RowContent {
  const events = [alertOnEnter && 'entry', alertOnExit && 'exit'].filter(Boolean).join(' and ');
  const alerts = events ? `Alerts on ${events}` : 'No alerts';
  return { ...ZONE_TILES[kind], description: `${ZONE_KIND_TEXTS[kind].label} · ${alerts}` };
}

function describeCheckpoint(checkpoint: CheckpointResponse): RowContent {
  const details = [
    VERIFICATION_TEXTS[checkpoint.verificationMode].label,
    checkpoint.verificationMode !== 'qrOnly' && formatDistance(checkpoint.radiusM),
    checkpoint.selfieRequired && 'Selfie',
  ];
  return { icon: QrCode, tone: 'info', description: details.filter(Boolean).join(' · ') };
}

function describeSitePlan(): RowContent {
  return { icon: Image, tone: 'neutral', description: 'Shown under every map' };
}

export function ZonesPanel({
  onSelect,
}: {
  onSelect: (selection: EditorSelection) => void;
}): ReactNode {
  const tab = useUrlOption('tab', EDITOR_TABS) ?? 'zones';
  const { actionLabel, ...emptyStateProps } = EMPTY_STATES[tab];
  const action = <Button onClick={() => onSelect({ tab })}>{actionLabel}</Button>;
  const emptyState = <EmptyState {...emptyStateProps} action={action} />;

  const lists = {
    zones: (
      <RecordList
        query={useZones()}
        emptyState={emptyState}
        describeRecord={describeZone}
        onSelect={record => onSelect({ tab: 'zones', record })}
      />
    ),
    checkpoints: (
      <RecordList
        query={useCheckpoints()}
        emptyState={emptyState}
        describeRecord={describeCheckpoint}
        onSelect={record => onSelect({ tab: 'checkpoints', record })}
      />
    ),
    plans: (
      <RecordList
        query={useSitePlans()}
        emptyState={emptyState}
        describeRecord={describeSitePlan}
        onSelect={record => onSelect({ tab: 'plans', record })}
      />
    ),
  };

  return (
    <SidePanel>
      <Tabs
        value={tab}
        onValueChange={value => setUrlParams({ tab: value, search: undefined })}
        className="flex min-h-0 flex-1 flex-col"
      >
        <div className="grid grid-cols-1 gap-3 border-b p-4">
          <TabsList aria-label="Sections">
            {EDITOR_TABS.map(({ value, label }) => (
              <TabsTrigger key={value} value={value}>
                {label}
              </TabsTrigger>
            ))}
          </TabsList>
          <SearchFilter label="Find by name" className="w-full" />
        </div>
        <TabsContent key={tab} value={tab} className="flex min-h-0 flex-1 flex-col">
          {lists[tab]}
        </TabsContent>
      </Tabs>
    </SidePanel>
  );
}
