import { ArrowRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { useSetupSteps } from './use-setup-steps';

/** Leads a new company from one set-up page to the next. */
export function NextStepLink(): ReactNode {
  const steps = useSetupSteps();
  if (!steps) {
    return null;
  }
  const nextIndex = steps.findIndex(step => !step.isDone);
  return (
    <Link
      href={steps[nextIndex].href}
      className="mx-3 grid gap-0.5 rounded-card bg-primary-tint p-3 text-primary-text hover:brightness-95"
    >
      <span className="text-xs">
        Step {nextIndex + 1} of {steps.length}
      </span>
      <span className="flex items-center justify-between font-medium">
        {steps[nextIndex].title}
        <ArrowRight className="size-4" />
      </span>
    </Link>
  );
}
