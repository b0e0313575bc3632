/** After a lost response a record is both on the server and in the outbox; the server's copy wins. */
export function appendUnsentRecords<Item extends { id: string }>(
  serverRecords: readonly Item[],
  unsentRecords: readonly Item[],
): Item[] {
  const serverIds = new Set(serverRecords.map(record => record.id));
  return [
    ...serverRecords,
    ...unsentRecords.filter(record => !serverIds.has(record.id)),
  ];
}
