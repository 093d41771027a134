import assert from 'node:assert/strict';
import type { CanLog } from '../../src/domain/logs';

/** Each saved version of a log has a unique drink name. */
function getVersionId(log: CanLog) {
  return log.drink.name;
}

/**
 * The oracle. It does not use stamps: it tracks, for each log, the acknowledged saves and
 * deletes that no later action replaced. The final state must be one of those.
 */
export function createLogHistory() {
  const outcomesByLogId = new Map<string, { versionIds: Set<string>; isDeleted: boolean }>();

  function getOutcomes(logId: string) {
    const outcomes = outcomesByLogId.get(logId) ?? { versionIds: new Set(), isDeleted: false };
    outcomesByLogId.set(logId, outcomes);
    return outcomes;
  }

  return {
    recordSave(log: CanLog, replacedLog?: CanLog) {
      const { versionIds } = getOutcomes(log.id);
      if (replacedLog) versionIds.delete(getVersionId(replacedLog));
      versionIds.add(getVersionId(log));
    },
    recordDelete(log: CanLog) {
      const outcomes = getOutcomes(log.id);
      outcomes.versionIds.delete(getVersionId(log));
      outcomes.isDeleted = true;
    },
    assertMatches(logs: CanLog[]) {
      for (const log of logs) {
        const isExpected = outcomesByLogId.get(log.id)?.versionIds.has(getVersionId(log));
        assert.ok(isExpected, `Log ${log.id} has a deleted or replaced version`);
      }
      for (const [logId, { isDeleted }] of outcomesByLogId) {
        const copyCount = logs.filter(({ id }) => id === logId).length;
        const isExpected = copyCount === 1 || (copyCount === 0 && isDeleted);
        assert.ok(isExpected, `Acknowledged log ${logId} has ${copyCount} copies`);
      }
    },
  };
}
