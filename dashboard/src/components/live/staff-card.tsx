import { getUserOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Phone, Siren, X } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import type { Tone } from '@/components/ui/tones';
import { mergeClassNames } from '@/lib/class-names';
import { formatAccuracy, formatAge, formatShortDateTime } from '@/lib/format';
import type { StaffMember } from '@/lib/live/staff';
import { useServerNow } from '@/lib/live/use-server-now';
import { getPatrolPath } from '@/lib/paths';
import { getPhoneUrl } from '@/lib/phone-url';
import { useTimeZone } from '@/lib/session';

import { STAFF_STYLES } from './staff-styles';

interface CardLayoutProps {
  name: string;
  tone: Tone;
  details: string[];
  hasSos?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function CardLayout({
  name,
  tone,
  details,
  hasSos,
  onClose,
  children,
}: CardLayoutProps): ReactNode {
  return (
    <section
      aria-label="Selected guard"
      className={mergeClassNames(
        'absolute right-16 bottom-8 left-2 flex max-w-170 flex-wrap items-center gap-x-3 gap-y-2 rounded-card border bg-surface p-2.5 shadow-floating @2xl:left-4 @2xl:p-4',
        hasSos && 'border-danger-text',
      )}
    >
      <Avatar name={name} tone={tone} className="size-11 text-sm @max-2xl:hidden" />
      <div className="min-w-0 flex-1">
        <div className="flex items-center gap-2">
          <h2 className="truncate text-base font-semibold">{name}</h2>
          {hasSos && (
            <Badge tone="danger" icon={Siren}>
              Sent an SOS
            </Badge>
          )}
        </div>
        <p className="text-xs text-muted">{details.join(' · ')}</p>
      </div>
      <div className="flex gap-2 @max-2xl:order-last @max-2xl:w-full @max-2xl:*:flex-1">
        {children}
      </div>
      <Button
        variant="ghost"
        size="iconSm"
        aria-label="Close"
        className="-mx-1 @max-2xl:self-start"
        onClick={onClose}
      >
        <X />
      </Button>
    </section>
  );
}

function describeDuty({ patrol, shift }: StaffMember, timeZone: string, nowMs: number): string[] {
  if (!patrol) {
    return [`${shift.siteName} since ${formatShortDateTime(shift.checkInAt, timeZone, nowMs)}`];
  }
  const elapsedMinutes = Math.max(0, Math.floor((nowMs - Date.parse(patrol.startedAt)) / 60_000));
  return [
    patrol.routeName ?? 'On patrol',
    patrol.expectedMinutes
      ? `${elapsedMinutes} of ${patrol.expectedMinutes} min`
      : `${elapsedMinutes} min`,
  ];
}

export function StaffCard({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactNode {
  const nowMs = useServerNow(5000);
  const details = [...describeDuty(member, useTimeZone(), nowMs), formatAccuracy(member.accuracyM)];
  if (member.battery !== null) {
    details.push(`battery\u00a0${Math.round(member.battery)}%`);
  }
  const fixAge = formatAge(nowMs - Date.parse(member.at));
  if (member.status === 'sos') {
    details.unshift(`Last fix ${fixAge} ago`);
  } else if (member.status === 'noSignal') {
    details.unshift(`No signal for ${fixAge}`);
  }

  return (
    <CardLayout
      name={member.name}
      tone={STAFF_STYLES[member.status].tone}
      details={details}
      hasSos={member.status === 'sos'}
      onClose={onClose}
    >
      {member.phoneWork && (
        <Button asChild variant="secondary">
          <a href={getPhoneUrl(member.phoneWork)} title={member.phoneWork}>
            <Phone />
            Call
          </a>
        </Button>
      )}
      <Button asChild>
        {member.patrolId ? (
          <Link href={getPatrolPath(member.patrolId)}>Open patrol</Link>
        ) : (
          <Link href={`/attendance/?shiftId=${member.shift.id}`}>Open shift</Link>
        )}
      </Button>
    </CardLayout>
  );
}

interface OffDutyCardProps {
  userId: string;
  isSiteFiltered: boolean;
  onClose: () => void;
}

/** For a selected user who is not in the on-duty list, as after a check-out or from an old alert. */
export function OffDutyCard({ userId, isSiteFiltered, onClose }: OffDutyCardProps): ReactNode {
  const user = useQuery(getUserOptions({ path: { id: userId } })).data;
  return (
    user && (
      <CardLayout
        name={user.name}
        tone="neutral"
        details={[isSiteFiltered ? 'Not on duty at this site' : 'Not on duty now']}
        onClose={onClose}
      >
        <Button asChild variant="secondary">
          <Link href={`/attendance/?userId=${userId}`}>See shifts</Link>
        </Button>
      </CardLayout>
    )
  );
}
