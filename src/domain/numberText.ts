import * as v from 'valibot';
import type { Result } from './result';

export interface NumberTextOptions {
  /** How to read `1,500` or `1.500`. By default it is refused as ambiguous. */
  threeDigitTail?: 'thousands' | 'decimals';
  /** Multipliers for typed units, such as `oz` in a field of ml. Other words are ignored. */
  unitFactors?: readonly (readonly [RegExp, number])[];
}

/** An optional sign and one run of digits and separators, with a symbol or unit on either side. */
const NUMBER_PATTERN = /^([^\d.,]*)([\d.,]*\d[.,]?)(\D*)$/;
const GROUPED_PATTERN = /^\d{1,3}([.,])(\d{2,3}\1)*\d{3}$/;
const MAX_TEXT_LENGTH = 40;
const NOT_A_NUMBER: Result<never> = { ok: false, message: 'Enter one number, such as 2 or 2.5.' };

/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar digits, each from 0 to 9. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙၀၁၂၃၄၅၆၇၈၉';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

function normalizeNumberText(text: string): string {
  return (
    text
      // An abbreviation's period, as in `Rs. 120` or `S/.5`, is not a decimal point.
      .replace(/([\p{L}\p{M}]\/?)\./gu, '$1')
      .replace(/\s*½/, '.5')
      .normalize('NFKC')
      .replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10))
      .replace(/[٫。]/, '.')
      .replace('،', ',')
      // Group separators, as in `1 500` or `1'500`.
      .replace(/(\d)[\s'’٬](?=\d{3}(?!\d))/g, '$1')
      .trim()
  );
}

function parseDigits(digits: string, options: NumberTextOptions): Result<number> {
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (separatorIndex === -1) return { ok: true, value: Number(digits) };

  const head = digits.slice(0, separatorIndex);
  const tail = digits.slice(separatorIndex + 1);
  const asDecimal = Number(`0${head.replace(/\D/g, '')}.${tail}`);
  const asGrouped = Number(digits.replace(/\D/g, ''));

  if (/\D/.test(head)) {
    if (GROUPED_PATTERN.test(digits)) return { ok: true, value: asGrouped };
    const isDecimal = GROUPED_PATTERN.test(head) && !head.includes(digits.charAt(separatorIndex));
    return isDecimal ? { ok: true, value: asDecimal } : NOT_A_NUMBER;
  }
  if (!GROUPED_PATTERN.test(digits) || asDecimal < 1 || options.threeDigitTail === 'decimals') {
    return { ok: true, value: asDecimal };
  }
  if (options.threeDigitTail === 'thousands') return { ok: true, value: asGrouped };
  return {
    ok: false,
    message: `${digits} could mean ${asDecimal} or ${asGrouped}. Type the one you mean.`,
  };
}

/** Reads a number as people type it: `2,50`, ` 2.50 `, `$2.50`, `1.234,50 €` or `160 mg`. */
export function parseNumberText(text: string, options: NumberTextOptions = {}): Result<number> {
  if (text.trim() === '') return { ok: false, message: 'Enter a number.' };
  if (text.length > MAX_TEXT_LENGTH) return NOT_A_NUMBER;

  const [, prefix = '', digits, unit = ''] = NUMBER_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (digits === undefined) return NOT_A_NUMBER;
  const parsed = parseDigits(digits, options);
  if (!parsed.ok) return parsed;

  const sign = /[-−–]/.test(prefix) ? -1 : 1;
  const factor = options.unitFactors?.find(([pattern]) => pattern.test(unit.trim()))?.[1] ?? 1;
  return { ok: true, value: sign * parsed.value * factor };
}

export function createNumberTextSchema(
  options?: NumberTextOptions,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const parsed = parseNumberText(dataset.value, options);
      if (parsed.ok) return parsed.value;
      addIssue({ message: parsed.message });
      return NEVER;
    }),
  );
}

export function validateNumberText(text: string, schema: v.GenericSchema<number>): Result<number> {
  const result = v.safeParse(v.pipe(createNumberTextSchema(), schema), text);
  return result.success
    ? { ok: true, value: result.output }
    : { ok: false, message: result.issues[0].message };
}
