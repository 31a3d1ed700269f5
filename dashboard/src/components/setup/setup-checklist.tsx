import { Check, ChevronRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { TONE_CLASSES } from '@/components/ui/tones';
import { mergeClassNames } from '@/lib/class-names';

import { type SetupStep, useSetupSteps } from './use-setup-steps';

function StepLink({ step, index }: { step: SetupStep; index: number }): ReactNode {
  return (
    <Link
      href={step.href}
      className="flex items-center gap-3 border-t px-5 py-3 -outline-offset-2 hover:bg-subtle"
    >
      <span
        className={mergeClassNames(
          'grid size-8 shrink-0 place-items-center rounded-full font-semibold',
          TONE_CLASSES[step.isDone ? 'success' : 'info'],
        )}
      >
        {step.isDone ? <Check role="img" aria-label="Done" className="size-4" /> : index + 1}
      </span>
      <span className="grid flex-1">
        <span className="font-medium">{step.title}</span>
        <span className="text-xs text-muted">{step.description}</span>
      </span>
      <ChevronRight className="size-4 text-muted" />
    </Link>
  );
}

interface SetupChecklistProps {
  className?: string;
  /** Rendered instead once the company is set up. */
  children?: ReactNode;
}

export function SetupChecklist({ className, children }: SetupChecklistProps): ReactNode {
  const steps = useSetupSteps();
  if (!steps) {
    return children;
  }
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <section
      aria-label="Set-up checklist"
      className={mergeClassNames('mx-auto my-6 max-w-md overflow-y-auto text-left', className)}
    >
      <div className="p-5">
        <h2 className="text-lg font-semibold">Get ready for the first patrol</h2>
        <p className="mt-1 text-muted">
          {doneCount} of {steps.length} steps done · about ten minutes
        </p>
      </div>
      <ol>
        {steps.map((step, index) => (
          <li key={step.href}>
            <StepLink step={step} index={index} />
          </li>
        ))}
      </ol>
    </section>
  );
}
