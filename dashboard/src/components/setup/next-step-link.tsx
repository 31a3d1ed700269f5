import { ArrowRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Tooltip } from '@/components/ui/tooltip';

import { useSetupSteps } from './use-setup-steps';

/** Links to the first incomplete set-up step. */
export function NextStepLink({ isCollapsed }: { isCollapsed: boolean }): ReactNode {
  const steps = useSetupSteps();
  if (!steps) {
    return null;
  }
  const nextIndex = steps.findIndex(step => !step.isDone);
  const { href, title } = steps[nextIndex];
  if (isCollapsed) {
    return (
      <Tooltip content={title} side="right">
        <Link
          href={href}
          className="mx-3 grid h-10 place-items-center rounded-control bg-primary-tint text-xs font-semibold text-primary-text"
        >
          {nextIndex + 1}/{steps.length}
          <span className="sr-only">{title}</span>
        </Link>
      </Tooltip>
    );
  }
  return (
    <Link
      href={href}
      className="mx-3 grid gap-0.5 rounded-card bg-primary-tint p-3 text-primary-text hover:brightness-95"
    >
      <span className="text-xs">
        Step {nextIndex + 1} of {steps.length}
      </span>
      <span className="flex items-center justify-between font-medium">
        {title}
        <ArrowRight className="size-4" />
      </span>
    </Link>
  );
}
