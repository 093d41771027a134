import type { HealthFlag } from '../domain/doseNotices';

interface WarningSign {
  sign: string;
  action: string;
}

/** Emergencies come first. */
export const WARNING_SIGNS: readonly WarningSign[] = [
  {
    sign: 'Chest pain, trouble breathing, collapse, sudden confusion or a seizure',
    action: 'Call your emergency number now. Do not wait to see if it passes.',
  },
  {
    sign: 'A racing, pounding or uneven heartbeat with dizziness, fainting or shortness of breath',
    action: 'Call your emergency number now. Do not drive yourself.',
  },
  {
    sign: 'After a lot of caffeine: a fast or uneven pulse, vomiting, twitching, agitation, fever, or seeing or hearing things',
    action: 'Call your emergency number or a poison line now. Do not make yourself vomit.',
  },
  {
    sign: 'A sudden, severe headache, or any symptom that frightens you',
    action: 'Call your emergency number. Do not assume it is withdrawal.',
  },
  {
    sign: 'Thoughts of suicide or of hurting yourself',
    action:
      'Contact a crisis line now, and tell someone near you. If you are in danger, call your emergency number.',
  },
  {
    sign: 'A racing or skipping heartbeat with none of the signs above',
    action:
      'Have no more caffeine, skip hard exercise and see a doctor. If it gets worse, call your emergency number.',
  },
];

export const HEALTH_FLAG_TEXT: Record<HealthFlag, { label: string; advice: string }> = {
  pregnant: {
    label: 'Pregnant or breastfeeding',
    advice:
      'The guideline is at most 200 mg of caffeine a day from all sources, and one can may be more than that. Ask your doctor or midwife how to stop.',
  },
  minor: {
    label: 'Under 18',
    advice:
      'Pediatricians advise no energy drinks at all at your age. Tell a parent, school nurse or doctor that you are quitting.',
  },
  heart: {
    label: 'Heart condition',
    advice:
      'With angina or a heart rhythm problem, the advice is little or no caffeine. Ask your doctor how to stop, and treat chest pain as an emergency.',
  },
  medication: {
    label: 'On medication',
    advice:
      'Ask your prescriber before a sudden stop or a big cut. Changing your caffeine can change the levels of some medicines, such as lithium and clozapine.',
  },
};

export const DROWSY_DRIVING_WARNING =
  'Cutting caffeine can make you drowsy, especially in the first days. If you are sleepy, do not drive or run machinery.';
