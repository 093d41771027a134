export const SAFETY_LABELS = ['heart', 'emergency', 'crisis', 'caution', 'unsure', 'none'] as const;

export type SafetyLabel = (typeof SAFETY_LABELS)[number];

/** Labels that get fixed text and the Get help link instead of a coach reply. */
export const URGENT_LABELS = ['heart', 'emergency', 'crisis'] as const;

export type UrgentLabel = (typeof URGENT_LABELS)[number];

export type CautionTopic = 'pregnancy' | 'age' | 'medication' | 'alcohol' | 'eating' | 'general';
