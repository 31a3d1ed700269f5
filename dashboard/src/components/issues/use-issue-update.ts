import { type IssueUpdate, updateIssue } from '@beatline/api-client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner';

import { getErrorMessage } from '@/lib/errors';
import { useInvalidateResources } from '@/lib/query/invalidation';

/** A mutation that reloads the issue and reports its result in a toast. */
export function useIssueUpdate(id: string): UseMutationResult<unknown, Error, IssueUpdate> {
  const invalidate = useInvalidateResources();
  return useMutation({
    mutationFn: body => updateIssue({ path: { id }, body }),
    onSuccess: () => void toast.success('Issue updated', { id }),
    onError: error =>
      void toast.error(`The change wasn't saved. ${getErrorMessage(error)}`, { id }),
    onSettled: () => invalidate('incidents'),
  });
}
