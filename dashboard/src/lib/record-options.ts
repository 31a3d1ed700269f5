interface NamedRecord {
  id: string;
  name: string;
}

export function buildRecordOptions(
  records: readonly NamedRecord[] = [],
): { value: string; label: string }[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Return a form's default: the id if there is exactly one choice, and otherwise the empty string. */
export function getOnlyRecordId(records: readonly NamedRecord[]): string {
  return records.length === 1 ? records[0].id : '';
}
