import { DAY, type Seconds } from '@tallyshift/core';

export type CellFormat = 'text' | 'date' | 'dateTime' | 'count' | 'amount';

export type Column = [heading: string, format: CellFormat, width: number];

/** Null leaves a cell empty. Text is never read as a number or a formula. */
export type Row = (string | number | null)[];

export interface Sheet {
  name: string;
  columns: Column[];
  /** In batches, which are asked for only as fast as they are written. */
  rows: Iterable<Row[]> | AsyncIterable<Row[]>;
  /** Of all batches together. Programs that read row by row want to know ahead. */
  rowCount: number;
  /** A last row, in bold. */
  total?: Row;
}

const DAY_NUMBER_OF_1970 = 25_569;

// A few microseconds. Without them some readers take 08:00 for 07:59:59.999.
const NUDGE = 1e-10;

/** A date and time as spreadsheets count them. */
export const dayNumber = (reading: Seconds) =>
  DAY_NUMBER_OF_1970 + reading / DAY + (reading % DAY ? NUDGE : 0);
