import { useState } from 'react';
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';

/**
 * A function that derives the id of an immutable record from its form's values. After a lost
 * response, the same values are a replay, and edited values are not mistaken for one.
 */
export function useRequestId(): (values: unknown) => string {
  const [namespace] = useState(() => generateUuid());
  return values => deriveUuid(JSON.stringify(values), namespace);
}
