import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/common';
import { useSession } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/routes';
import { hasUserInput } from '../../services/incidents/draftRules';

export function DraftBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const hasDraft = useStore(useSession().incidentDraft.store, state => hasUserInput(state.draft));
  return hasDraft ? (
    <Banner
      tone="info"
      icon="edit-note"
      title="Finish your report"
      message="It hasn't been submitted yet."
      onPress={() => navigation.navigate('ReportIncident')}
    />
  ) : null;
}
