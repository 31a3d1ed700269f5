import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  type IconName,
} from '../../components/common';
import type { RootScreenProps } from '../../navigation/routes';

const DATA_CATEGORIES: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'my-location',
    title: 'Your location',
    subtitle:
      'From check-in to check-out, every 30 seconds or 20 metres, with your speed and battery level. Off duty, only when you send a report or an SOS.',
  },
  {
    icon: 'face',
    title: 'Selfies',
    subtitle:
      'When you check in or out, start or end a patrol, and at checkpoints that ask for one. Each carries its time and place.',
  },
  {
    icon: 'qr-code-scanner',
    title: 'Checkpoint visits',
    subtitle: 'The time and place of each attempt during a patrol.',
  },
  {
    icon: 'photo-library',
    title: 'Reports and comments',
    subtitle: 'What you write and the photos you choose. No other photo is read.',
  },
  {
    icon: 'smartphone',
    title: 'Phone checks',
    subtitle: "With each record: whether the phone's clock is wrong or its location is simulated.",
  },
  {
    icon: 'badge',
    title: 'Your job profile',
    subtitle: 'The details on your Profile, which your admin enters.',
  },
];

export function CollectedDataScreen({
  navigation,
}: RootScreenProps<'CollectedData'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="What is collected" />
      <ScreenScrollView>
        <Banner tone="success" icon="verified-user" title="You're never tracked off duty" />
        <View>
          {DATA_CATEGORIES.map((category, index) => (
            <ListRow
              key={category.title}
              {...category}
              index={index}
              rowCount={DATA_CATEGORIES.length}
            />
          ))}
        </View>
        <AppText color="muted">
          Your company's admins can see this data, and a colleague can see a report that is assigned
          to them. It is encrypted on its way to the server. Beatline doesn't sell it or share it
          with third parties.
        </AppText>
        <Button
          variant="link"
          label="Ask to delete your data"
          onPress={() => navigation.navigate('AccountRequest')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
