/** The letters and digits of a title in any script, which every file system takes. */
export function fileNameOf(title: string, extension: string): string {
  const stem = title.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu)?.join('-') ?? 'wayfellow';
  return `${stem}.${extension}`;
}
