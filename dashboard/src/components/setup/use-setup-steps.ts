import type { SetupProgressResponse } from '@beatline/api-client';
import { getSetupProgressOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';

export interface SetupStep {
  title: string;
  description: string;
  href: string;
  isDone: boolean;
}

function buildSteps(progress: SetupProgressResponse): SetupStep[] {
  return [
    {
      title: 'Draw your site',
      description: 'Guards check in inside its boundary.',
      href: '/zones/',
      isDone: progress.hasSite,
    },
    {
      title: 'Place checkpoints',
      description: 'Then print their QR codes.',
      href: '/zones/?tab=checkpoints',
      isDone: progress.hasCheckpoint,
    },
    {
      title: 'Build a route',
      description: 'Put checkpoints in walking order.',
      href: '/routes/',
      isDone: progress.hasRoute,
    },
    {
      title: 'Add your guards',
      description: 'One by one, or from a spreadsheet.',
      href: '/employees/',
      isDone: progress.hasStaff,
    },
    {
      title: 'Plan the rounds',
      description: 'Say who walks which route, and when.',
      href: '/schedule/',
      isDone: progress.hasAssignment,
    },
  ];
}

/** The steps of a company that is still being set up, and otherwise undefined. */
export function useSetupSteps(): SetupStep[] | undefined {
  const { data: progress } = useQuery({
    ...getSetupProgressOptions(),
    enabled: query => !query.state.data?.hasShift,
  });
  if (!progress || progress.hasShift) {
    return undefined;
  }
  const steps = buildSteps(progress);
  return steps.every(step => step.isDone) ? undefined : steps;
}
