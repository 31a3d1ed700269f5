import { Building2, Map as MapIcon, ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/form-inputs';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useCompany } from '@/lib/session';

import { EmailSection } from './email-section';
import { SaveBar } from './save-bar';
import type { SettingsValues } from './settings-schema';
import { SettingsSection } from './settings-section';
import { TimeZonePicker } from './time-zone-picker';
import type { SettingsForm } from './use-settings-form';

function CompanySection({ control }: { control: Control<SettingsValues> }): ReactNode {
  const { code } = useCompany();
  const { field, fieldState } = useController({ control, name: 'timezone' });
  return (
    <SettingsSection
      icon={Building2}
      title="Company"
      description="Shown in the app and on reports."
    >
      <TextField control={control} name="name" label="Company name" className="col-span-full" />
      <FormField
        label="Time zone"
        hint="Schedules, dates and reports use it."
        error={fieldState.error?.message}
      >
        {controlProps => <TimeZonePicker {...controlProps} {...field} />}
      </FormField>
      <FormField label="Company code" hint="Everyone signs in with this. It can't be changed.">
        {controlProps => <Input {...controlProps} readOnly value={code} className="bg-subtle" />}
      </FormField>
      {fieldState.isDirty && (
        <Notice tone="warning" className="col-span-full">
          Upcoming rounds keep their clock times: a 19:00 round will start at 19:00 in the new time
          zone. Past records will be shown in the new time zone too.
        </Notice>
      )}
    </SettingsSection>
  );
}

function SafetySection({ control }: { control: Control<SettingsValues> }): ReactNode {
  return (
    <SettingsSection
      icon={ShieldCheck}
      title="Shifts and safety"
      description="Applies to every guard and site."
    >
      <TextField
        control={control}
        name="maxShiftHours"
        label="Maximum shift length (hours)"
        hint="A shift with no check-out ends after this long."
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="signalLostMinutes"
        label="No-signal alert after (minutes)"
        hint="Alerts you when a guard on duty sends no position."
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="emergencyPhone"
        label="Emergency number (optional)"
        hint="Guards can call it from the SOS screen."
        type="tel"
      />
    </SettingsSection>
  );
}

export function CompanySettingsForm({ form, saveSettings }: SettingsForm): ReactNode {
  return (
    <form
      noValidate
      autoComplete="off"
      className="grid max-w-7xl gap-4 [&_input]:scroll-mb-32"
      onSubmit={form.handleSubmit(saveSettings)}
    >
      <CompanySection control={form.control} />
      <SafetySection control={form.control} />
      <SettingsSection icon={MapIcon} title="Map" description="A street or satellite background.">
        <TextField
          control={form.control}
          name="tileUrl"
          label="Tile URL (optional)"
          placeholder="For example, https://tiles.example.com/{z}/{x}/{y}.png"
          hint="The tile provider sees which areas admins look at. Leave it empty to show only your site plans."
          type="url"
          className="col-span-full"
        />
      </SettingsSection>
      <EmailSection />
      <SaveBar form={form} />
    </form>
  );
}
