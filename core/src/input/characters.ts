const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;

/** Drops the zero-width and direction marks that come along with pasted text. */
export function visibleCharacters(text: string): string {
  return text.replace(INVISIBLES, '');
}

/** Reduces full-width forms and any script's digits to ASCII, trimmed and with nothing hidden. */
export function plainCharacters(typed: string): string {
  return visibleCharacters(typed.normalize('NFKC')).replace(FOREIGN_DIGITS, asciiDigit).trim();
}

/** Unicode lays out each script's digits from zero to nine, and some of those rows adjoin. */
function asciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let firstZero = codePoint;
  while (DIGIT.test(String.fromCodePoint(firstZero - 1))) firstZero -= 1;
  return String((codePoint - firstZero) % 10);
}
