import * as v from 'valibot';
import { EnvelopeSchema, getRecordKey, hasValidBody, type Envelope } from '../domain/envelope';
import type { CloudRecord } from '../services/cloud';

/** Has no underscore, so it cannot equal a `getRecordKey` result. */
export const GENERATION_RECORD_NAME = 'generation';

const GenerationPayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ generationId: v.string() }),
);
const EnvelopePayloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ generationId: v.string(), envelope: EnvelopeSchema }),
);

export interface PulledEnvelope {
  /** A push that was in flight during a wipe lands in the new zone with the old generation id. */
  generationId: string;
  envelope: Envelope;
  isBodyValid: boolean;
}

export function encodeGeneration(generationId: string): CloudRecord {
  return {
    recordType: 'Generation',
    recordName: GENERATION_RECORD_NAME,
    payload: JSON.stringify({ generationId }),
    changeTag: null,
  };
}

export function decodeGenerationId(record: CloudRecord): string | null {
  const result = v.safeParse(GenerationPayloadSchema, record.payload);
  return result.success ? result.output.generationId : null;
}

export function encodeEnvelope(
  envelope: Envelope,
  generationId: string,
  changeTag: string | null,
): CloudRecord {
  return {
    recordType: envelope.kind.charAt(0).toUpperCase() + envelope.kind.slice(1),
    recordName: getRecordKey(envelope),
    payload: JSON.stringify({ generationId, envelope }),
    changeTag,
  };
}

/** Returns null when the payload holds no envelope for this record name. */
export function decodeEnvelope(record: CloudRecord): PulledEnvelope | null {
  const result = v.safeParse(EnvelopePayloadSchema, record.payload);
  if (!result.success || getRecordKey(result.output.envelope) !== record.recordName) return null;
  return { ...result.output, isBodyValid: hasValidBody(result.output.envelope) };
}
