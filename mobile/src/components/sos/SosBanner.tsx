import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { Banner } from '../common';
import { SOS_STAGES } from './sosStages';

export function SosBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const { sos } = useStore(useSession().sos.store);
  if (sos === null) {
    return null;
  }
  const { tone, icon, title } = SOS_STAGES[sos.stage];
  return (
    <Banner tone={tone} icon={icon} title={title} onPress={() => navigation.navigate('Sos')} />
  );
}
