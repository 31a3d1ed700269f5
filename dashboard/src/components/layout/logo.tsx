import Image from 'next/image';
import type { ReactNode } from 'react';

import { BASE_PATH } from '@/lib/paths';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      src={`${BASE_PATH}/icon.svg`}
      alt=""
      width={size}
      height={size}
      loading="eager"
      className="shrink-0"
    />
  );
}
