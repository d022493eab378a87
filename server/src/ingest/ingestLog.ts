import { RejectionError } from './rejections.ts';
import type { SourceDate } from './schemas.ts';
import type { IngestCounts, InvalidRow, StagingValue } from './sourceDefinition.ts';

const SAMPLE_ROW_COUNT = 5;
const MAX_MESSAGE_COUNT = 100;
/** Bounds the memory that the keys of invalid rows take. */
const MAX_INVALID_ROW_COUNT = 100_000;

export interface IngestProgress {
  phase: 'downloading' | 'reading' | 'applying';
  rowCount: number;
}

/** What one run has learnt so far. It outlives a rejection, which the report then explains. */
export class IngestLog {
  checksum: string | null = null;
  sourceDate: SourceDate | null = null;
  isFirstLoad = false;
  columnNames: Record<string, string | null> = {};
  rowCount = 0;
  invalidRowCount = 0;
  ignoredValueCount = 0;
  appliedCounts: IngestCounts = {};
  readonly sampleRows: Record<string, StagingValue>[] = [];
  readonly invalidRowMessages: string[] = [];
  readonly invalidRowKeys: string[] = [];
  readonly ignoredValueMessages: string[] = [];

  constructor(private readonly onProgress?: (progress: IngestProgress) => void) {}

  get counts(): IngestCounts {
    return {
      rows: this.rowCount,
      invalid: this.invalidRowCount,
      ...this.appliedCounts,
      ...(this.ignoredValueCount > 0 && { ignoredValues: this.ignoredValueCount }),
    };
  }

  reportProgress(phase: IngestProgress['phase']): void {
    this.onProgress?.({ phase, rowCount: this.rowCount });
  }

  addSampleRow(values: Record<string, StagingValue>): void {
    if (this.sampleRows.length < SAMPLE_ROW_COUNT) this.sampleRows.push(values);
  }

  addIgnoredValue(message: string): void {
    this.ignoredValueCount += 1;
    if (this.ignoredValueCount <= MAX_MESSAGE_COUNT) this.ignoredValueMessages.push(message);
  }

  addInvalidRow({ message, keys }: InvalidRow): void {
    this.invalidRowCount += 1;
    this.invalidRowKeys.push(...keys);
    if (this.invalidRowCount <= MAX_MESSAGE_COUNT) {
      this.invalidRowMessages.push(message);
    }
    if (this.invalidRowCount > MAX_INVALID_ROW_COUNT) {
      throw new RejectionError(
        `More than ${MAX_INVALID_ROW_COUNT} rows are invalid. First: ${this.invalidRowMessages[0]}`,
      );
    }
  }
}
