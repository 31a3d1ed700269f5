import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { toast } from 'sonner';

import { setServerErrors } from '@/lib/forms';
import { useRequestId } from '@/lib/hooks/use-request-id';
import { useInvalidateResources } from '@/lib/query/invalidation';

interface CorrectionSubmitOptions<Values> {
  saveCorrection: (id: string, values: Values) => Promise<unknown>;
  successMessage: string;
  onSaved: () => void;
}

/** The submit handler of a correction form. */
export function useCorrectionSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { saveCorrection, successMessage, onSaved }: CorrectionSubmitOptions<Values>,
): ReturnType<UseFormReturn<Values>['handleSubmit']> {
  const invalidate = useInvalidateResources();
  const getRequestId = useRequestId();

  return form.handleSubmit(async values => {
    try {
      await saveCorrection(getRequestId(values), values);
    } catch (error) {
      setServerErrors(form, error);
      return;
    }
    await invalidate('reports');
    toast.success(successMessage);
    onSaved();
  });
}
