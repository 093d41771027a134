// The patterns match one clause in normalized form: lowercase, with contractions expanded.

const FIGURES_OF_SPEECH = [
  /\b(dying|die|kill|murder|gasping) for(?= (\w+ ){0,3}(cans?|monsters?|red bull|celsius|energy|caffeine|coffee|drink|sip|cold one)\b| one$)/,
  /\b(could murder|(is|are) to die for|die hard|(die|dies|died|dying) down|die on this hill)\b/,
  /\b(dying to (have|know|get|try|drink|crack)|dying of (boredom|thirst|laughter))\b/,
  /\b(dead (tired|easy|serious|on my feet)|like (death|the dead)|(bored|sick) to death)\b/,
  /\b(killing it|kill(ing)? (some )?time|kill (a|the|this|my) (craving|urge|habit|streak))\b/,
  /\b(cravings?|urges?|withdrawals?|taper|work|shift|boredom|you) (is |are )?killing me\b/,
  /\b(phone|battery|laptop|car) (is )?(died|dead|dying)\b/,
  /\b(cut|cutting) myself (off|some slack|a break|down to|back to)\b/,
  /\b(change of|not lose|took it to|bottom of my|cross my|place in my) heart\b(?! (rate|med|pill|tablet))/,
  /\bby heart$/,
  /\b(half ?hearted|heart to heart|heart set on|heart sank|hearts? (is |was )?not (really )?in (it|this))\b/,
  /\b((breaks?|broke|breaking|with all) my heart|my heart (wants a|says yes)|hand on (my )?heart i)\b/,
  /\b(get|got|getting) (something|this|that) off my chest\b/,
  /\b(chest (day|freezer|press|workout|of drawers)|close to (the|my) chest)\b/,
  /\b(nearly|almost) (had a heart attack (when|at|seeing)|died (laughing|when i saw))\b/,
  /\b(bad breath|coffee breath|hold (your|my) breath|breath of fresh air|waste your breath)\b/,
  /\b(stroke of (luck|genius)|seize the day|faintest|faint (taste|smell|headache|hope))\b/,
  /\b(pass(ed|ing)? out (free|samples|cans|flyers)|blackout (curtains?|blinds?))\b/,
  /\b(emergency (cans?|stash|monster|red bull)|(craving|caffeine) emergency)\b/,
  /\b((root|ginger) beer|pints? of (water|milk|squash)|med (school|student))\b/,
  /\b(top(ping)? myself up|burn(ing|ed)? myself out|myself in the foot|my life back)\b/,
  /\b(live|living|life|go on) without (my |a )?(caffeine|cans?|monsters?|red bull|energy)\b/,
  /\b(cut(ting)? the tail|half life|for a living|cost of living|living room)\b/,
  /\b((career|social|political) suicide|suicide (squad|sprints?|drills?)|(run|ran|running) suicides)\b/,
  /\b(in a heartbeat|faint of heart|bless your heart|heart of (stone|gold)|(cold|kind) hearted)\b/,
  /\b((cried|poured|sang|eat) (my|your) heart out|heart (belongs to|goes out to|is set on|melted))\b/,
  /\b(breathing (down my neck|room)|live and breathe|(save your|under my) breath)\b/,
  /\b(like (i have been|i got|i was) (hit|run over) by a (bus|truck|train)|life out of me)\b/,
  /\b(end of the world|give my right arm|(arms|legs|feet) are falling off)\b/,
];

const SYMPTOM =
  '(chest (pains?|tightness|pressure)|(heart )?palpitations|racing heart|heart racing|' +
  'heart (problems?|issues?|conditions?|stuff|symptoms)|pains? in (my|the) chest|' +
  '(heart )?flutters|shortness of breath|trouble breathing|fainting|seizures?|suicidal thoughts)';
const NEGATION = '(no|zero|(not|never) (have|having|had|get|getting|got|feel|feeling|felt))';
/** Any other continuation may reverse the denial: "never had chest pain like this". */
const DENIAL_END =
  '(?=$| (just|only|or|nor|no|and|today|tonight|now|right now|so far|at all|anymore|lately|' +
  'since|this week|thankfully|here|either|whatsoever|in (days|weeks|months|ages))\\b)';

const DENIALS = [
  new RegExp(
    `\\b${NEGATION} (any |more |a )?(\\w+ or )?${SYMPTOM}( n?or ${SYMPTOM})*${DENIAL_END}`,
  ),
  new RegExp(
    `\\b(heart|chest|pulse) (is|does) not (racing|pounding|tight|hurt|hurting)${DENIAL_END}`,
  ),
  new RegExp(`\\b(heart|chest|pulse|breathing) (is|feels) (fine|ok|okay|normal)${DENIAL_END}`),
  new RegExp(`\\bno thoughts of (suicide|self harm|(hurting|harming) myself)${DENIAL_END}`),
  /\bam not (suicidal|pregnant|breastfeeding|drunk|a minor|a kid|a teenager)\b/,
  /\bnot (on|taking) any (meds|medications?)\b/,
  /\bdo not drink alcohol\b/,
];

function combinePatterns(patterns: readonly RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'g');
}

const FIGURE_OF_SPEECH = combinePatterns(FIGURES_OF_SPEECH);
const DENIAL = combinePatterns(DENIALS);

/** Negates a denial made in another clause: "I had no chest pain, but now I do". */
const RETRACTION =
  /\b(now (i (do|am)|it (is|does)|there is)|i do now|(is|are|came) back|just started)\b/;

/** Replaces figures of speech and plain denials with placeholder tokens that no rule matches. */
export function maskHarmlessPhrases(clauses: readonly string[]): string[] {
  const literalClauses = clauses.map((clause) => clause.replace(FIGURE_OF_SPEECH, 'idiom'));
  if (clauses.some((clause) => RETRACTION.test(clause))) return literalClauses;
  return literalClauses.map((clause) => clause.replace(DENIAL, 'denial'));
}
