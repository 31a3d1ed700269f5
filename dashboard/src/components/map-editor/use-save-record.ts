import { useState } from 'react';
import { toast } from 'sonner';
import { v4 as generateUuid } from 'uuid';

import { type Resource, useInvalidateResources } from '@/lib/query/invalidation';

interface RecordRequests<Fields> {
  create: (options: { body: Fields & { id: string } }) => Promise<{ status: number }>;
  update: (options: { path: { id: string }; body: Fields }) => Promise<unknown>;
}

/** A function that updates the record `storedId`, or without one creates a record. */
export function useSaveRecord<Fields extends { name: string }>(
  resource: Resource,
  storedId: string | undefined,
  requests: RecordRequests<Fields>,
): (fields: Fields) => Promise<void> {
  const invalidate = useInvalidateResources();
  const [newId] = useState(() => generateUuid());
  const id = storedId ?? newId;

  return async fields => {
    // After a lost response the create is a replay, which answers 200 and stores no edits.
    const isCreated =
      !storedId && (await requests.create({ body: { ...fields, id } })).status === 201;
    if (!isCreated) {
      await requests.update({ path: { id }, body: fields });
    }
    await invalidate(resource);
    toast.success(`${fields.name} saved`);
  };
}
