import type { UseQueryResult } from '@tanstack/react-query';
import { ChevronRight, type LucideIcon, SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import type { Tone } from '@/components/ui/tones';
import { mergeClassNames } from '@/lib/class-names';
import { useUrlParam } from '@/lib/hooks/use-url-params';

const PAGE_SIZE = 100;

export interface RowContent {
  icon: LucideIcon;
  tone: Tone;
  description: string;
  badge?: ReactNode;
}

interface RecordRowProps extends RowContent {
  name: string;
  onClick: () => void;
  isHighlighted: boolean;
  onHighlight: () => void;
}

function RecordRow({
  icon,
  tone,
  name,
  description,
  badge,
  onClick,
  isHighlighted,
  onHighlight,
}: RecordRowProps): ReactNode {
  return (
    <li>
      <button
        type="button"
        onClick={onClick}
        onPointerEnter={onHighlight}
        onFocus={onHighlight}
        className={mergeClassNames(
          'flex w-full items-center gap-3 border-b px-4 py-2.5 text-left -outline-offset-2',
          isHighlighted ? 'bg-primary-tint/50' : 'hover:bg-subtle',
        )}
      >
        <IconTile icon={icon} tone={tone} />
        <span className="grid flex-1">
          <span className="truncate font-medium">{name}</span>
          <span className="truncate text-xs text-muted">{description}</span>
        </span>
        {badge}
        <ChevronRight className="size-4 shrink-0 text-muted" />
      </button>
    </li>
  );
}

interface RecordListProps<Item> {
  query: UseQueryResult<Item[]>;
  emptyState: ReactNode;
  describeRecord: (record: Item) => RowContent;
  onSelect: (record: Item) => void;
  highlightedId?: string;
  /** Called when the pointer or the focus enters a record's row. */
  onHighlight?: (record: Item) => void;
}

/** The records on the map, filtered by the URL parameter `search`. */
export function RecordList<Item extends { id: string; name: string }>({
  query,
  emptyState,
  describeRecord,
  onSelect,
  highlightedId,
  onHighlight,
}: RecordListProps<Item>): ReactNode {
  const search = useUrlParam('search')?.toLowerCase() ?? '';
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  if (!query.data) {
    return <ListPlaceholder error={query.error} onRetry={query.refetch} />;
  }
  if (query.data.length === 0) {
    return emptyState;
  }
  const records = query.data.filter(record => record.name.toLowerCase().includes(search));
  if (records.length === 0) {
    return <EmptyState icon={SearchX} title="Nothing matches" description="Try another name." />;
  }
  return (
    <ul className="min-h-0 flex-1 overflow-y-auto">
      {records.slice(0, rowLimit).map(record => (
        <RecordRow
          key={record.id}
          name={record.name}
          {...describeRecord(record)}
          onClick={() => onSelect(record)}
          onHighlight={() => onHighlight?.(record)}
          isHighlighted={record.id === highlightedId}
        />
      ))}
      {records.length > rowLimit && (
        <li className="grid p-4">
          <Button variant="secondary" onClick={() => setRowLimit(rowLimit + PAGE_SIZE)}>
            Show more
          </Button>
        </li>
      )}
    </ul>
  );
}
