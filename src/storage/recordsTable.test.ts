import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { buildLog, getInstant } from '../../test/support/builders';
import { createTestDatabases } from '../../test/support/testDatabases';
import { createPutEdit, stampEdits } from '../domain/envelope';
import { openDatabase } from './database';
import { readLiveRecords, writeEnvelopes } from './recordsTable';

test.each([0, 1500, 3001])('readLiveRecords reads each of %i logs once', async (logCount) => {
  const logs = Array.from({ length: logCount }, (_, index) =>
    buildLog(getInstant(1) + index * millisecondsInHour),
  );
  const envelopes = stampEdits(
    logs.map((log) => createPutEdit('log', log)),
    [],
    1,
    'device',
  );
  const database = await openDatabase(createTestDatabases(), 'main');
  await database.runTransaction((connection) =>
    writeEnvelopes(connection, envelopes, { isDirty: true }),
  );

  const { logsByDay } = await database.runQuery(readLiveRecords);

  expect([...logsByDay.values()].flat()).toEqual(logs);
});
