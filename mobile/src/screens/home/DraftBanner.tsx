import type { ReactElement } from 'react';

import { Banner } from '../../components/common';
import { useHasIncidentDraft } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';

export function DraftBanner(): ReactElement | null {
  const navigation = useRootNavigation();
  const hasDraft = useHasIncidentDraft();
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
