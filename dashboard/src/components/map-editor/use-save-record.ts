import { useState } from 'react';
import { toast } from 'sonner';
import { v4 as generateUuid } from 'uuid';

import { createOrUpdateRecord, type RecordRequests } from '@/lib/query/create-or-update';
import { type Resource, useInvalidateResources } from '@/lib/query/invalidation';

/** A function that updates the record `storedId`, or without one creates a record. */
export function useSaveRecord<Fields extends { name: string }>(
  resource: Resource,
  storedId: string | undefined,
  requests: RecordRequests<Fields>,
): (fields: Fields) => Promise<void> {
  const invalidate = useInvalidateResources();
  const [newId] = useState(() => generateUuid());

  return async fields => {
    if (storedId) {
      await requests.update({ path: { id: storedId }, body: fields });
    } else {
      await createOrUpdateRecord(newId, fields, requests);
    }
    await invalidate(resource);
    toast.success(`${fields.name} saved`);
  };
}
