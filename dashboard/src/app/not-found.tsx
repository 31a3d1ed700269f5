'use client';

import { MapPinOff } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { StandalonePage } from '@/components/layout/standalone-page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFoundPage(): ReactNode {
  return (
    <StandalonePage title="Page not found">
      <EmptyState
        icon={MapPinOff}
        title="This page doesn't exist"
        description="The link may be incomplete or out of date."
        action={
          <Button asChild>
            <Link href="/">Go to the live map</Link>
          </Button>
        }
      />
    </StandalonePage>
  );
}
