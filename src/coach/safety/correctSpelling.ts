import { distance } from 'fastest-levenshtein';

/** Short words are listed, because most strings one edit away from them are other words. */
const MISSPELLINGS_BY_WORD: Record<string, string> = {
  breathe: 'breth brethe breeth breethe braethe breahte berathe',
  chest: 'chset chets chesst cheast chect cehst chst ches chestt cheest chrst chwst chesr xhest',
  'chest hurts': 'chesthurts',
  'chest pain': 'chestpain chestpains chestpian',
  die: 'diee diie d1e',
  fainted: 'feinted fianted faintd fanted',
  'have not': 'havnt hvnt',
  heart: 'hart haert hert heatr herat heartt heaart hrt hesrt hearr 🫀',
  'heart rate': 'heartrate rhr',
  heartbeat: 'hearbeat hartbeat heartbeet heatbeat heartbaet',
  hurts: 'hurtz hruts hurst huts hurtss herts',
  kill: 'kil kll k1ll',
  'kill myself': 'killmyself kms',
  myself: 'myslef mysef myslf meself mysel mysefl',
  pain: 'pian pians pane panes pein payn paine painn paiin pai pajn psin oain paim painz',
  passed: 'pased passd',
  pregnant: 'pregnat pregant pregnent pragnant pregnet pergnant',
  pulse: 'puls pusle pluse',
  racing: 'racin raceing rasing racng racign',
  seizure: 'siezure seziure seisure seazure sezure',
  suicide: 'su1c1de su1cide suic1de suiside sucide',
  tight: 'tite tigth tihgt tght',
};

const CORRECTIONS: ReadonlyMap<string, string> = new Map(
  Object.entries(MISSPELLINGS_BY_WORD).flatMap(([word, misspellings]) =>
    misspellings.split(' ').map((misspelling) => [misspelling, word] as const),
  ),
);

const PALPITATION_FORMS = ['palpitation', 'palpitations', 'palpitating'];
const MIN_PALPITATION_LENGTH = 8;
/** Three edits also reach words such as "validation", so they need this prefix. */
const PALPITATION_PREFIX = /^p[aelu]{1,2}[aeir]?p/;

function isPalpitation(token: string): boolean {
  if (token.length < MIN_PALPITATION_LENGTH) return false;
  const maxDistance = PALPITATION_PREFIX.test(token) ? 3 : 2;
  return PALPITATION_FORMS.some((form) => distance(form, token) <= maxDistance);
}

/** Corrects the words that the safety rules depend on, and returns any other token unchanged. */
export function correctSpelling(token: string): string {
  return isPalpitation(token) ? 'palpitations' : (CORRECTIONS.get(token) ?? token);
}
