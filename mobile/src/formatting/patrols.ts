export function formatPatrolName({ routeName }: { routeName: string | null }): string {
  return routeName ?? 'Patrol without a route';
}
