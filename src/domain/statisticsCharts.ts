/** The number of intervals on a chart's vertical axis. */
export const AXIS_SECTION_COUNT = 2;

const AXIS_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** The lowest round maximum that holds every count and has a whole number at each gridline. */
export function getAxisMaximum(counts: readonly (number | null)[]): number {
  const minimumStep = Math.max(1, ...counts.map((count) => (count ?? 0) / AXIS_SECTION_COUNT));
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const steps = AXIS_STEP_FACTORS.map((factor) => factor * magnitude).filter(Number.isInteger);
  return (steps.find((step) => step >= minimumStep) ?? 10 * magnitude) * AXIS_SECTION_COUNT;
}

/** Both ends are inclusive. */
interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** The runs of consecutive known counts. A line is drawn within a run, never between two. */
export function findKnownRanges(counts: readonly (number | null)[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  counts.forEach((count, index) => {
    if (count === null) return;
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index - 1) lastRange.endIndex = index;
    else ranges.push({ startIndex: index, endIndex: index });
  });
  return ranges;
}
