// Reads the body of a guide as staff write it: lines, some with indented lines under them.
// docs/guides.md shows each form.

const TIMED_STEP = /^(\d+(?:[.,]\d+)?) *(min|sec)(?:ute|ond)?s? *:(.*)$/i;
const OPEN_STEP = /^open *:(.*)$/i;
const REPEAT = /^repeat +([1-9]\d?)(?: +times)? *:?$/i;
const DAY = /^day +(\d+) *:?$/i;
const WEEK = /^week +(\d+) *(?::(.*))?$/i;

export class GuideTextError extends Error {}

interface Block {
  line: string;
  under: string[];
}

interface Step {
  label: string;
  seconds?: number;
}

export function readSteps(body: string): Step[] {
  return readBlocks(body).flatMap(({ line, under }) => {
    if (under.length === 0) return [readStep(line)];

    const [, times] = REPEAT.exec(line) ?? [];
    if (!times) throw unexpected(line, '"Repeat 4" above indented steps');
    return Array.from({ length: Number(times) }, () => under.map(readStep)).flat();
  });
}

export function readDays(body: string): { day: number; meals: string[] }[] {
  return readBlocks(body).map(({ line, under }, index) => {
    const day = index + 1;
    const [, number] = DAY.exec(line) ?? [];
    if (Number(number) !== day) throw unexpected(line, `"Day ${day}"`);
    return { day, meals: under };
  });
}

export function readWeeks(body: string): { week: number; focus: string; workoutIds: string[] }[] {
  return readBlocks(body).map(({ line, under }, index) => {
    const week = index + 1;
    const [, number, focus = ''] = WEEK.exec(line) ?? [];
    if (Number(number) !== week) throw unexpected(line, `"Week ${week}"`);
    return { week, focus: focus.trim(), workoutIds: under.map((id) => id.toLowerCase()) };
  });
}

function readBlocks(body: string): Block[] {
  const blocks: Block[] = [];
  for (const text of body.split('\n')) {
    const line = text.trim();
    if (line === '') continue;

    const parent = /^\s/.test(text) ? blocks.at(-1) : undefined;
    if (parent) parent.under.push(line);
    else blocks.push({ line, under: [] });
  }
  return blocks;
}

function readStep(line: string): Step {
  const [, openLabel] = OPEN_STEP.exec(line) ?? [];
  if (openLabel) return { label: openLabel.trim() };

  const [, amount, unit, label] = TIMED_STEP.exec(line) ?? [];
  if (!amount || !unit || !label) throw unexpected(line, 'a step such as "5 min: Walk briskly"');
  const unitSeconds = unit.toLowerCase() === 'min' ? 60 : 1;
  return {
    label: label.trim(),
    seconds: Math.round(Number(amount.replace(',', '.')) * unitSeconds),
  };
}

function unexpected(line: string, expected: string): GuideTextError {
  return new GuideTextError(`Expected ${expected}, but found "${line}".`);
}
