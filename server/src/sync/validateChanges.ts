import {
  RECORD_DATA_SCHEMAS,
  syncRecordSchema,
  type SyncRecord,
  type SyncRequest,
  type SyncResponse,
} from '@/logic/records/api';

interface ValidatedChanges {
  accepted: SyncRecord[];
  rejected: SyncResponse['rejected'];
}

export function validateChanges(changes: SyncRequest['changes']): ValidatedChanges {
  const accepted: ValidatedChanges['accepted'] = [];
  const rejected: ValidatedChanges['rejected'] = [];

  for (const change of changes) {
    const { data: record } = syncRecordSchema.safeParse(change);
    if (!record) {
      rejected.push({ kind: change.kind, id: change.id, reason: 'invalid_envelope' });
      continue;
    }
    const { data } = RECORD_DATA_SCHEMAS[record.kind].safeParse(record.data);
    // A delete needs no valid data, so deleting a rejected record clears the rejection.
    if (data || record.deleted) accepted.push({ ...record, data: data ?? null });
    else rejected.push({ kind: record.kind, id: record.id, reason: 'invalid_data' });
  }
  return { accepted, rejected };
}
