import type { RouteResponse } from '@beatline/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { EmployeeField } from '@/components/filters/employee-field';
import { SelectField } from '@/components/ui/form-inputs';
import { useRoutes } from '@/lib/query/configuration';

import type { ScheduleValues } from './schedule-schema';

function renderRouteHint({ data, isError, refetch }: UseQueryResult<RouteResponse[]>): ReactNode {
  if (isError) {
    return (
      <button type="button" className="link" onClick={() => void refetch()}>
        The routes didn&apos;t load. Retry
      </button>
    );
  }
  if (data?.every(route => !route.active)) {
    return (
      <Link href="/routes/" className="link">
        Create or activate a route first
      </Link>
    );
  }
  return undefined;
}

export function AssigneeFields({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const routeId = useWatch({ control, name: 'routeId' });
  const routesQuery = useRoutes();
  const routeOptions = (routesQuery.data ?? [])
    .filter(route => route.active || route.id === routeId)
    .map(route => ({
      value: route.id,
      label: route.active ? route.name : `${route.name} (inactive)`,
    }));
  return (
    <div className="grid grid-cols-2 gap-4">
      <EmployeeField
        control={control}
        name="userId"
        label="Employee"
        userFilter={{ status: 'active' }}
      />
      <SelectField
        control={control}
        name="routeId"
        label="Route"
        placeholder={routesQuery.isPending ? 'Loading…' : 'Choose a route'}
        options={routeOptions}
        disabled={routeOptions.length === 0}
        hint={renderRouteHint(routesQuery)}
      />
    </div>
  );
}
