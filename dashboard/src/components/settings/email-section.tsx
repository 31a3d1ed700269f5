import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useCompany, useCurrentUser } from '@/lib/session';

import { SettingsSection } from './settings-section';

function describeEmailDelivery(isEmailEnabled: boolean, address: string | null): string {
  if (!isEmailEnabled) {
    return 'No mail server is set up. Whoever runs your Beatline server can add one.';
  }
  return address
    ? `Sent to every admin who has an email address. Yours is ${address}.`
    : 'Sent to every admin who has an email address. Add yours on the Employees page.';
}

export function EmailSection(): ReactNode {
  const { isEmailEnabled } = useCompany();
  const { email } = useCurrentUser();
  return (
    <SettingsSection icon={Mail} title="Email" description="Urgent alerts and account requests.">
      <p className="col-span-full flex items-center gap-3 wrap-anywhere text-muted">
        <Badge tone={isEmailEnabled ? 'success' : 'neutral'}>
          {isEmailEnabled ? 'Email is on' : 'Email is off'}
        </Badge>
        {describeEmailDelivery(isEmailEnabled, email)}
      </p>
    </SettingsSection>
  );
}
