import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { RECORD_SCHEMAS } from '../../src/domain/recordKinds';
import { encodeEnvelope, encodeGeneration } from '../../src/sync/cloudRecords';

test('the CloudKit schema declares exactly the record types that the app pushes', () => {
  const records = [
    encodeGeneration('generation1'),
    ...Object.keys(RECORD_SCHEMAS).map((kind) =>
      encodeEnvelope({ kind, id: '1' }, 'generation1', null),
    ),
  ];
  const schema = readFileSync('modules/cloud-zone/schema.ckdb', 'utf8');
  const declaredTypes = schema.match(/(?<=RECORD TYPE )\w+/g);
  expect(new Set(declaredTypes)).toEqual(new Set(records.map(({ recordType }) => recordType)));
});
