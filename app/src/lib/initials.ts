const LETTER_WITH_ITS_MARKS = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of a name's first and last words. Empty for a name with no letters. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_WITH_ITS_MARKS) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
