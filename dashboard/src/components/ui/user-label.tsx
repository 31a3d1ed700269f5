import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

import { Avatar, type AvatarProps } from './avatar';

/** An avatar beside the name and an optional second line. */
export function UserLabel({
  name,
  detail,
  tone,
  className,
  avatarClassName,
}: AvatarProps & { detail?: ReactNode; avatarClassName?: string }): ReactNode {
  return (
    <span className={mergeClassNames('flex min-w-0 items-center gap-3 text-left', className)}>
      {/* A narrow table needs the width for the name. */}
      <Avatar
        name={name}
        tone={tone}
        className={mergeClassNames('max-lg:in-[table]:hidden', avatarClassName)}
      />
      <span className="min-w-0">
        <span className="block truncate font-medium" title={name}>
          {name}
        </span>
        {detail && <span className="block truncate text-xs text-muted">{detail}</span>}
      </span>
    </span>
  );
}
