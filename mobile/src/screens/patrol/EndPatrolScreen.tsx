import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { object, string } from 'yup';

import {
  Banner,
  Button,
  ChipGroup,
  FormTextField,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '../../components/common';
import { NoPatrolScreen } from '../../components/patrol/NoPatrolScreen';
import { formatCount } from '../../formatting/quantities';
import { useRouteCheckpoints } from '../../hooks/useRouteCheckpoints';
import { useDuty } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_TEXT_LENGTH } from '../../services/rules/textLimits';

const PRESET_REASONS = ['Access blocked', 'Called away', 'Not safe', 'Out of time'].map(reason => ({
  value: reason,
  label: reason,
}));

const reasonSchema = object({ reason: string().trim().required('Choose or type a reason') });

export function EndPatrolScreen({ navigation }: RootScreenProps<'EndPatrol'>): ReactElement {
  const { patrol } = useDuty();
  const unvisitedCheckpoints = useRouteCheckpoints().filter(
    checkpoint => checkpoint.visit === null,
  );
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(reasonSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const openSelfie = handleSubmit(values => navigation.navigate('EndPatrolSelfie', values));

  if (patrol === null) {
    return <NoPatrolScreen />;
  }
  return (
    <Screen footer={<Button label="Continue to selfie" onPress={openSelfie} />}>
      <ScreenHeader title="End patrol" />
      <ScreenScrollView>
        <Banner
          tone="warning"
          icon="warning-amber"
          title={`${formatCount(unvisitedCheckpoints.length, 'checkpoint')} left`}
          message="Tell your admin why you're ending early."
        />
        <ChipGroup
          label="Quick answers"
          options={PRESET_REASONS}
          value={reason}
          onChange={value => setValue('reason', value, { shouldValidate: true })}
        />
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="Choose one above, or type your own"
          multiline
          maxLength={MAX_TEXT_LENGTH}
        />
        <View>
          <SectionHeader title="Will count as missed" />
          {unvisitedCheckpoints.map(({ id, number, name }, index) => (
            <ListRow
              key={id}
              icon={number}
              tone="neutral"
              title={name}
              index={index}
              rowCount={unvisitedCheckpoints.length}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
