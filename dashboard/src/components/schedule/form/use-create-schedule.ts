import {
  archiveSchedule,
  cancelAssignment,
  createAssignment,
  createSchedule,
  updateSchedule,
} from '@beatline/api-client';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getErrorCode } from '@/lib/errors';
import { createOrUpdateRecord } from '@/lib/query/create-or-update';

import { getScheduleFields, type ScheduleValues } from './schedule-schema';

interface Submission {
  id: string;
  values: ScheduleValues;
}

async function sendSubmission({ id, values }: Submission): Promise<void> {
  if (values.isRecurring) {
    await createOrUpdateRecord(id, getScheduleFields(values), {
      create: createSchedule,
      update: updateSchedule,
    });
  } else {
    const { userId, routeId, startDate: date, windowStart, windowEnd } = values;
    await createAssignment({ body: { id, userId, routeId, date, windowStart, windowEnd } });
  }
}

async function revertSubmission({ id, values }: Submission): Promise<void> {
  const options = { path: { id } };
  try {
    await (values.isRecurring ? archiveSchedule(options) : cancelAssignment(options));
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') {
      throw error;
    }
  }
}

function canReuseId(previousValues: ScheduleValues, values: ScheduleValues): boolean {
  return previousValues.isRecurring
    ? values.isRecurring
    : JSON.stringify(previousValues) === JSON.stringify(values);
}

/**
 * A function that creates a schedule or a one-off assignment. A failed call may have been stored,
 * so the next call replaces it: a schedule is updated, and an assignment, being immutable, cancelled.
 */
export function useCreateSchedule(): (values: ScheduleValues) => Promise<void> {
  const lastSubmission = useRef<Submission>(undefined);

  return async values => {
    if (lastSubmission.current && !canReuseId(lastSubmission.current.values, values)) {
      await revertSubmission(lastSubmission.current);
      lastSubmission.current = undefined;
    }
    lastSubmission.current = { id: lastSubmission.current?.id ?? generateUuid(), values };
    await sendSubmission(lastSubmission.current);
  };
}
