import { updateCompany } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { toast } from 'sonner';

import { setServerErrors } from '@/lib/forms';
import { useUnloadWarning } from '@/lib/hooks/use-unload-warning';
import { useCompany } from '@/lib/session';

import { getSettingsValues, settingsSchema, type SettingsValues } from './settings-schema';

// A change of time zone moves every future assignment, which can outlast the default timeout.
const SAVE_TIMEOUT_MS = 300_000;

export interface SettingsForm {
  form: UseFormReturn<SettingsValues>;
  saveSettings: (values: SettingsValues) => Promise<void>;
}

export function useSettingsForm(): SettingsForm {
  const queryClient = useQueryClient();
  const company = useCompany();
  const form = useForm<SettingsValues>({
    resolver: yupResolver(settingsSchema),
    // Another admin's save updates the fields that have not been edited here.
    values: getSettingsValues(company),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting } = form.formState;
  useUnloadWarning(isDirty && !isSubmitting);

  async function saveSettings(values: SettingsValues): Promise<void> {
    try {
      const { data: savedCompany } = await updateCompany({
        body: values,
        timeout: SAVE_TIMEOUT_MS,
      });
      form.reset(getSettingsValues(savedCompany), { keepDirtyValues: false });
      if (savedCompany.tileUrl && savedCompany.tileUrl !== company.tileUrl) {
        // Only a page load adds the new host to the Content-Security-Policy.
        window.location.reload();
        return;
      }
      // The time zone affects the result of every query that takes a date.
      await queryClient.invalidateQueries();
      toast.success('Settings saved');
    } catch (error) {
      setServerErrors(form, error);
    }
  }

  return { form, saveSettings };
}
