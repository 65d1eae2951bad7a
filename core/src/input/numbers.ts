import { plainCharacters } from './characters';

// U+066B and U+066C are Arabic's decimal and thousands separators.
const DECIMAL_MARK = /[,\u066b。]/;
const DECIMAL = /^(\d+(\.\d*)?|\.\d+)$/;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s,.'’\u066c]\d{2,3})*[\s,.'’\u066c]\d{3})$/;

/** Reads "93.5" or "93,5". Nothing typed is null; nonsense is NaN, which every schema refuses. */
export function parseDecimal(typed: string): number | null {
  const text = plainCharacters(typed).replace(DECIMAL_MARK, '.');
  if (text === '') return null;
  return DECIMAL.test(text) ? Number(text) : NaN;
}

/** Reads a count, where "10,000", "10.000" and "10 000" agree. Otherwise like `parseDecimal`. */
export function parseWholeNumber(typed: string): number | null {
  const text = plainCharacters(typed);
  if (text === '') return null;
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}
