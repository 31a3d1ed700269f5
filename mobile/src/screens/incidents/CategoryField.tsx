import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText, ChipGroup, FieldError } from '../../components/common';
import { CATEGORY_APPEARANCES } from '../../formatting/incidents';
import type { IncidentFields } from '../../stores/incidentDraftStore';
import { CATEGORIES } from './schema';

const OPTIONS = CATEGORIES.map(value => ({ value, ...CATEGORY_APPEARANCES[value] }));

export function CategoryField({ control }: { control: Control<IncidentFields> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <View>
      <AppText variant="label" color="muted">
        Category
      </AppText>
      <ChipGroup label="Category" options={OPTIONS} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
