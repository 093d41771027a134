import { EU_REGION_CODES } from '../domain/markets';

export interface HelpLine {
  name: string;
  /** Formatted for display, so it can contain spaces and hyphens. */
  number: string;
  note?: string;
  channel: 'call' | 'text';
}

interface HelpLines {
  emergency: HelpLine | null;
  poison: HelpLine[];
  crisis: HelpLine[];
}

const SAMARITANS: HelpLine = { name: 'Samaritans', number: '116 123', channel: 'call' };

const HELP_LINES_BY_REGION: Readonly<Record<string, HelpLines>> = {
  US: {
    emergency: createEmergencyLine('911'),
    poison: [{ name: 'Poison Help', number: '1-800-222-1222', channel: 'call' }],
    crisis: [{ name: 'Suicide and Crisis Lifeline', number: '988', channel: 'call' }],
  },
  CA: {
    emergency: createEmergencyLine('911'),
    poison: [
      {
        name: 'Poison line',
        number: '1-844-764-7669',
        note: 'Outside Quebec. In Nunavut, call your local health unit.',
        channel: 'call',
      },
      { name: 'Quebec poison line', number: '1-800-463-5060', channel: 'call' },
    ],
    crisis: [
      { name: 'Suicide Crisis Helpline', number: '988', channel: 'call' },
      { name: 'Suicide Crisis Helpline by text', number: '988', channel: 'text' },
    ],
  },
  GB: {
    emergency: createEmergencyLine('999'),
    poison: [
      {
        name: 'NHS urgent advice',
        number: '111',
        note: 'For an overdose, call 999. If 111 does not cover your area, call a doctor.',
        channel: 'call',
      },
    ],
    crisis: [SAMARITANS, { name: 'Shout', number: '85258', channel: 'text' }],
  },
  IE: {
    emergency: createEmergencyLine('112'),
    poison: [
      {
        name: 'Poisons information line',
        number: '01 809 2166',
        note: '8 a.m. to 10 p.m. only, mainly for parents. Otherwise call a doctor or hospital.',
        channel: 'call',
      },
    ],
    crisis: [SAMARITANS, { name: 'Pieta', number: '1800 247 247', channel: 'call' }],
  },
  AU: {
    emergency: createEmergencyLine('000'),
    poison: [{ name: 'Poisons information line', number: '13 11 26', channel: 'call' }],
    crisis: [{ name: 'Lifeline', number: '13 11 14', channel: 'call' }],
  },
  NZ: {
    emergency: createEmergencyLine('111'),
    poison: [{ name: 'Poisons information line', number: '0800 764 766', channel: 'call' }],
    crisis: [
      { name: 'Crisis counseling', number: '1737', channel: 'call' },
      { name: 'Crisis counseling by text', number: '1737', channel: 'text' },
    ],
  },
};

/**
 * Returns the published numbers for an ISO 3166-1 alpha-2 `regionCode`. An unlisted region gets
 * none, because a wrong emergency number is worse than no number.
 */
export function getHelpLines(regionCode: string | null): HelpLines {
  const code = regionCode?.toUpperCase() ?? '';
  const regionalLines = HELP_LINES_BY_REGION[code];
  if (regionalLines) return regionalLines;

  const emergency = EU_REGION_CODES.includes(code) ? createEmergencyLine('112') : null;
  return { emergency, poison: [], crisis: [] };
}

function createEmergencyLine(number: string): HelpLine {
  return { name: 'Emergency services', number, channel: 'call' };
}
