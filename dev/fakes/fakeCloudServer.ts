import type { CloudPage, CloudRecord, CloudResult } from '../../src/services/cloud';

export const ZONE_LOSS_CODES = ['zoneNotFound', 'userDeletedZone', 'encryptionKeyReset'] as const;
export type ZoneLossCode = (typeof ZONE_LOSS_CODES)[number];

export interface FakeZone {
  /** A change token is valid only while it starts with this number. */
  tokenEpoch: number;
  recordsByName: Map<string, CloudRecord>;
  /** Every save, oldest first. A change token holds an index into it. */
  changeLog: Pick<CloudRecord, 'recordName' | 'changeTag'>[];
}

/** The state that all devices share. */
export interface FakeCloudServer {
  /** The source of unique change tags and token epochs. */
  sequence: number;
  zonesByAccountId: Map<string, FakeZone>;
  zoneLossCodesByAccountId: Map<string, ZoneLossCode>;
}

export function createFakeCloudServer(): FakeCloudServer {
  return { sequence: 0, zonesByAccountId: new Map(), zoneLossCodesByAccountId: new Map() };
}

function incrementSequence(server: FakeCloudServer): number {
  server.sequence += 1;
  return server.sequence;
}

export function addZone(server: FakeCloudServer, accountId: string): void {
  if (server.zonesByAccountId.has(accountId)) return;
  const tokenEpoch = incrementSequence(server);
  server.zonesByAccountId.set(accountId, { tokenEpoch, recordsByName: new Map(), changeLog: [] });
}

/** Requests fail with `code` until a device creates the zone again. */
export function removeZone(server: FakeCloudServer, accountId: string, code: ZoneLossCode): void {
  server.zonesByAccountId.delete(accountId);
  server.zoneLossCodesByAccountId.set(accountId, code);
}

export function expireChangeTokens(server: FakeCloudServer): void {
  for (const zone of server.zonesByAccountId.values()) zone.tokenEpoch = incrementSequence(server);
}

export function readPage(
  zone: FakeZone,
  changeToken: string | null,
  pageSize: number,
): CloudResult<CloudPage> {
  const [tokenEpoch = zone.tokenEpoch, startIndex = 0] = changeToken?.split(':').map(Number) ?? [];
  if (tokenEpoch !== zone.tokenEpoch) return { ok: false, error: { code: 'changeTokenExpired' } };

  // A save that a later one replaced is skipped, so a page can be short or empty.
  const endIndex = Math.min(startIndex + pageSize, zone.changeLog.length);
  const records = zone.changeLog.slice(startIndex, endIndex).flatMap((change) => {
    const record = zone.recordsByName.get(change.recordName);
    return record?.changeTag === change.changeTag ? [{ ...record }] : [];
  });
  return {
    ok: true,
    value: {
      // CloudKit promises no order.
      records: records.reverse(),
      changeToken: `${tokenEpoch}:${endIndex}`,
      hasMore: endIndex < zone.changeLog.length,
    },
  };
}

/** Applies CloudKit's `ifServerRecordUnchanged` save policy. */
export function saveRecord(
  server: FakeCloudServer,
  zone: FakeZone,
  record: CloudRecord,
): CloudResult<string> {
  const stored = zone.recordsByName.get(record.recordName);
  if (!stored && record.changeTag !== null) return { ok: false, error: { code: 'unknownItem' } };
  if (stored && stored.changeTag !== record.changeTag) {
    return { ok: false, error: { code: 'serverRecordChanged', serverRecord: { ...stored } } };
  }

  const changeTag = `tag-${incrementSequence(server)}`;
  zone.recordsByName.set(record.recordName, { ...record, changeTag });
  zone.changeLog.push({ recordName: record.recordName, changeTag });
  return { ok: true, value: changeTag };
}
