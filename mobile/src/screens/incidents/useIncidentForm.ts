import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from '../../components/common';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import type { IncidentFields } from '../../stores/incidentDraftStore';
import { incidentSchema } from './schema';

interface IncidentForm {
  form: UseFormReturn<IncidentFields>;
  submit: AsyncAction<[]>;
}

/** Starts from the stored draft, and copies every change and fix back to it. */
export function useIncidentForm(onInvalid: () => void): IncidentForm {
  const { incidentDraft } = useSession();
  const navigation = useRootNavigation();
  const fix = useCurrentFix();
  const form = useForm<IncidentFields>({
    resolver: yupResolver(incidentSchema),
    defaultValues: incidentDraft.draft.fields,
  });

  useEffect(() => incidentDraft.applyFix(fix), [incidentDraft, fix]);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void incidentDraft.updateDraft({ fields: { ...values } }),
      }),
    [form, incidentDraft],
  );

  async function submitReport(fields: IncidentFields): Promise<void> {
    const { location } = incidentDraft.draft;
    if (location === null) {
      navigation.navigate('IncidentLocation');
      return;
    }
    await incidentDraft.submitDraft(fields, location);
    showToast('success', 'Report saved');
    navigation.goBack();
  }

  return { form, submit: useAsyncAction(() => form.handleSubmit(submitReport, onInvalid)()) };
}
