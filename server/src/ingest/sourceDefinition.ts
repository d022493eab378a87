import type { Queryable } from '../database/pool.ts';
import type { ColumnAliases } from '../tables/header.ts';
import type { InvalidValueError } from './rejections.ts';
import type { SourceDate } from './schemas.ts';

/** A row's cleaned cells by field. A blank cell and an absent column are both ''. */
export type SourceRow<Field extends string> = Record<Field, string>;

export type StagingValue = string | number | boolean | null | readonly string[];

/** Named counts for the summary and the run record, such as `{ added: 3, removed: 1 }`. */
export type IngestCounts = Record<string, number>;

export interface InvalidRow {
  message: string;
  /** Identify the stored records that keep their previous state. */
  keys: string[];
}

export interface IngestContext {
  /** The ingest's transaction, which holds the source's lock. */
  database: Queryable;
  now: Date;
  today: string;
  sourceDate: SourceDate;
  /** The date of the file being replaced. Null on the first load. */
  previousSourceDate: string | null;
  isForced: boolean;
  /** Returns the ISO date, or null for a blank. Throws `InvalidValueError` for anything else. */
  parseDate: (field: string, text: string) => string | null;
}

/** Tells the operator about an optional value that a row was loaded without. */
export type IgnoredValueReporter = (error: InvalidValueError) => void;

/** Returns the staging columns' values, or null to skip the row. Throws `InvalidValueError`. */
export type RowParser<Field extends string, Column extends string> = (
  row: SourceRow<Field>,
  reportIgnoredValue: IgnoredValueReporter,
) => Record<Column, StagingValue> | null;

/** What the pipeline needs to know about one kind of file. */
export interface SourceDefinition<Field extends string = string, Column extends string = string> {
  aliases: ColumnAliases<Field>;
  requiredFields: readonly Field[];
  /** The limit for a text file, once expanded. */
  maxBytes: number;
  /**
   * For each field whose value can be cut short and still be valid: the form that shows it to be
   * complete, or null if none does. It applies to the last cell of a file with no final line break.
   */
  completeForms?: Partial<Record<Field, RegExp | null>>;
  /** The SQL type of each column of the temporary table `staging`, which also has `row_number`. */
  stagingColumns: Record<Column, string>;
  /** Called once, before COPY starts. The parser itself must not query the database. */
  createRowParser(
    context: IngestContext,
  ): RowParser<Field, Column> | Promise<RowParser<Field, Column>>;
  /** Returns the `keys` of an invalid row. Its `cells` may be in the wrong columns. */
  listInvalidRowKeys?(row: SourceRow<Field>, cells: string[]): string[];
  /** Deletes and returns the staged rows that are invalid in combination, such as duplicates. */
  removeConflictingRows?(context: IngestContext): Promise<InvalidRow[]>;
  /** Applies `staging` to the permanent tables. Throws `RejectionError` to change nothing. */
  applyStaging(context: IngestContext, invalidRowKeys: string[]): Promise<IngestCounts>;
}
