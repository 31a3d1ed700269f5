import {
  getWeekSummary,
  listAccountRequests,
  listIncidents,
  listPatrols,
  listShifts,
  type AccountRequestResponse,
  type IncidentResponse,
  type PatrolResponse,
  type ShiftResponse,
  type WeekSummary,
} from '@beatline/api-client';
import type { Client } from '@beatline/api-client/client';

import type { UserSession } from '../session/UserSession';

const PAGE_SIZE = 25;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ListOperation<Item> = (options: {
  client: Client;
  query: { userId: string; limit: number; cursor: string | null };
}) => Promise<{ data: Page<Item> }>;

export interface ListQuery<Item> {
  queryKey: string[];
  queryFn(context: { pageParam: string | null }): Promise<Page<Item>>;
  initialPageParam: string | null;
  getNextPageParam(lastPage: Page<Item>): string | null;
}

function buildListQuery<Item>(
  { client, user }: UserSession,
  name: string,
  listItems: ListOperation<Item>,
): ListQuery<Item> {
  return {
    queryKey: [name],
    queryFn: async ({ pageParam }) => {
      // Without `userId`, an admin who uses the app would get the whole company's records.
      const query = { userId: user.id, limit: PAGE_SIZE, cursor: pageParam };
      return (await listItems({ client, query })).data;
    },
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
  };
}

export function buildShiftsQuery(session: UserSession): ListQuery<ShiftResponse> {
  return buildListQuery(session, 'shifts', options => listShifts(options));
}

export function buildPatrolsQuery(session: UserSession): ListQuery<PatrolResponse> {
  return buildListQuery(session, 'patrols', options => listPatrols(options));
}

export function buildIncidentsQuery(session: UserSession): ListQuery<IncidentResponse> {
  return buildListQuery(session, 'incidents', options => listIncidents(options));
}

export function buildAccountRequestsQuery(session: UserSession): ListQuery<AccountRequestResponse> {
  return buildListQuery(session, 'accountRequests', options => listAccountRequests(options));
}

export function buildWeekSummaryQuery({ client }: UserSession): {
  queryKey: string[];
  queryFn(): Promise<WeekSummary>;
} {
  return {
    queryKey: ['weekSummary'],
    queryFn: async () => (await getWeekSummary({ client })).data,
  };
}
