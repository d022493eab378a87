const MAX_QUOTED_LENGTH = 80;
/** In a file this small, a single row would exceed any percentage. */
const MAX_EXEMPT_ROW_COUNT = 20;

/** The whole file is unfit to load. The stored data stays as it was. */
export class RejectionError extends Error {}

/** One row is unfit to load. */
export class InvalidValueError extends Error {
  private readonly subject: string;
  private readonly expected: string;

  /** `expected` completes "expected ...", for example "a day-first date". */
  constructor(field: string, value: string, expected: string) {
    const subject = `Invalid ${field} ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))}`;
    super(`${subject}: expected ${expected}`);
    this.subject = subject;
    this.expected = expected;
  }

  describeAtLine(rowNumber: number): string {
    return `${this.subject} at line ${rowNumber}: expected ${this.expected}`;
  }
}

export function exceedsPercentage(count: number, totalCount: number, maxPercent: number): boolean {
  return totalCount > MAX_EXEMPT_ROW_COUNT && count * 100 > totalCount * maxPercent;
}

/** Throws a `RejectionError` that `--force` overrides. */
export function rejectUnlessForced({ isForced }: { isForced: boolean }, cause: string): void {
  if (!isForced) throw new RejectionError(`${cause}. Pass --force to load the file anyway.`);
}

interface MissingRows {
  missingCount: number;
  /** The number of stored rows that the file was expected to list. */
  expectedCount: number;
  maxPercent: number;
}

/** Guards against a truncated or partial file, which would read as mass removals. */
export function rejectIfTooManyMissing(
  context: { isForced: boolean },
  { missingCount, expectedCount, maxPercent }: MissingRows,
): void {
  if (!exceedsPercentage(missingCount, expectedCount, maxPercent)) return;
  rejectUnlessForced(
    context,
    `${missingCount} of ${expectedCount} expected rows are missing (limit ${maxPercent}%): ` +
      'the file may be truncated',
  );
}
