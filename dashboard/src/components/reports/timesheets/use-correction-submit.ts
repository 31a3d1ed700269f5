import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { toast } from 'sonner';
import { v4 as generateUuid, v5 as deriveUuid } from 'uuid';

import { setServerErrors } from '@/lib/forms';
import { useInvalidateResources } from '@/lib/query/invalidation';

interface CorrectionSubmitOptions<Values> {
  saveCorrection: (id: string, values: Values) => Promise<unknown>;
  successMessage: string;
  onSaved: () => void;
}

/**
 * The submit handler of a correction form. The request id derives from the values, so a retry after
 * a lost response stores nothing twice, and an edited retry is not mistaken for a replay.
 */
export function useCorrectionSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { saveCorrection, successMessage, onSaved }: CorrectionSubmitOptions<Values>,
): ReturnType<UseFormReturn<Values>['handleSubmit']> {
  const invalidate = useInvalidateResources();
  const [idNamespace] = useState(() => generateUuid());

  return form.handleSubmit(async values => {
    try {
      await saveCorrection(deriveUuid(JSON.stringify(values), idNamespace), values);
    } catch (error) {
      setServerErrors(form, error);
      return;
    }
    await invalidate('reports');
    toast.success(successMessage);
    onSaved();
  });
}
