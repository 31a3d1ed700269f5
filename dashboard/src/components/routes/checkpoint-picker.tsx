import type { CheckpointResponse } from '@beatline/api-client';
import { ArrowDown, ArrowUp, X } from 'lucide-react';
import type { ReactNode } from 'react';

import { CheckpointLayer } from '@/components/map/checkpoint-layer';
import { RouteLayer } from '@/components/map/route-layer';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Select } from '@/components/ui/select';
import { formatCount, formatDistance } from '@/lib/format';
import { buildRecordOptions } from '@/lib/record-options';

import { computeLengthM, resolveCheckpoints } from './route-checkpoints';

interface OrderProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

interface CheckpointRowProps extends OrderProps {
  checkpoint: CheckpointResponse;
}

function CheckpointRow({ checkpoint, selectedIds, onChange }: CheckpointRowProps): ReactNode {
  const { id, name } = checkpoint;
  const index = selectedIds.indexOf(id);
  const otherIds = selectedIds.toSpliced(index, 1);
  const moveToIndex = (newIndex: number): void => onChange(otherIds.toSpliced(newIndex, 0, id));
  const buttonProps = { variant: 'ghost', size: 'iconSm' } as const;

  return (
    <li className="flex items-center py-0.5 pr-1 pl-2.5">
      <span className="grid size-6 shrink-0 place-items-center rounded-full bg-primary-tint text-xs font-semibold text-primary-text">
        {index + 1}
      </span>
      <span className="mx-2 flex-1 truncate">{name}</span>
      <Button
        {...buttonProps}
        aria-label={`Move ${name} up`}
        disabled={index === 0}
        onClick={() => moveToIndex(index - 1)}
      >
        <ArrowUp />
      </Button>
      <Button
        {...buttonProps}
        aria-label={`Move ${name} down`}
        disabled={index === selectedIds.length - 1}
        onClick={() => moveToIndex(index + 1)}
      >
        <ArrowDown />
      </Button>
      <Button {...buttonProps} aria-label={`Remove ${name}`} onClick={() => onChange(otherIds)}>
        <X />
      </Button>
    </li>
  );
}

function summarizeRoute(checkpoints: CheckpointResponse[]): string {
  if (checkpoints.length === 0) {
    return 'Or click them on the map, in walking order.';
  }
  const length = formatDistance(computeLengthM(checkpoints));
  return `${formatCount(checkpoints.length, 'checkpoint')} · ${length} in straight lines`;
}

interface CheckpointPickerProps extends OrderProps {
  checkpoints: CheckpointResponse[];
  error: string | undefined;
}

/** The route's ordered list, and the map's checkpoints, which a click adds or removes. */
export function CheckpointPicker({
  checkpoints,
  selectedIds,
  error,
  onChange,
}: CheckpointPickerProps): ReactNode {
  const selectedCheckpoints = resolveCheckpoints(selectedIds, checkpoints);
  const otherCheckpoints = checkpoints.filter(({ id }) => !selectedIds.includes(id));
  const addCheckpoint = (id: string): void => onChange([...selectedIds, id]);
  const removeCheckpoint = (removedId: string): void =>
    onChange(selectedIds.filter(id => id !== removedId));

  return (
    <>
      <CheckpointLayer checkpoints={otherCheckpoints} onSelect={addCheckpoint} />
      <RouteLayer checkpoints={selectedCheckpoints} onSelect={removeCheckpoint} />
      <FormField label="Checkpoints" error={error} hint={summarizeRoute(selectedCheckpoints)}>
        {controlProps => (
          <>
            <ol className="divide-y rounded-control border empty:hidden">
              {selectedCheckpoints.map(checkpoint => (
                <CheckpointRow
                  key={checkpoint.id}
                  checkpoint={checkpoint}
                  selectedIds={selectedIds}
                  onChange={onChange}
                />
              ))}
            </ol>
            <Select
              {...controlProps}
              placeholder="Add a checkpoint"
              options={buildRecordOptions(otherCheckpoints)}
              value={undefined}
              disabled={otherCheckpoints.length === 0}
              onChange={addCheckpoint}
            />
          </>
        )}
      </FormField>
    </>
  );
}
