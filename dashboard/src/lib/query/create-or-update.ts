export interface RecordRequests<Fields> {
  create: (options: { body: Fields & { id: string } }) => Promise<{ status: number }>;
  update: (options: { path: { id: string }; body: Fields }) => Promise<unknown>;
}

/** After a lost response a create is a replay, which answers 200 and stores no edited `fields`. */
export async function createOrUpdateRecord<Fields>(
  id: string,
  fields: Fields,
  requests: RecordRequests<Fields>,
): Promise<void> {
  const { status } = await requests.create({ body: { ...fields, id } });
  if (status !== 201) {
    await requests.update({ path: { id }, body: fields });
  }
}
