/** The next of 1, 2, 5, 10, 20, 50 and so on: the steps of a ruler or a chart's axis. */
export function roundUpToStep(value: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(value));
  const multiple = [1, 2, 5].find((candidate) => candidate * powerOfTen >= value) ?? 10;
  return multiple * powerOfTen;
}
