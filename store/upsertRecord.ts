/** Replaces the record that has the same ID, or appends `record`. Mutates the reducer's draft. */
export function upsertRecord<Item extends { id: string }>(records: Item[], record: Item): void {
  const index = records.findIndex(({ id }) => id === record.id);
  records[index === -1 ? records.length : index] = record;
}
