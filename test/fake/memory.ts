import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  FIRST_OFF_TYPES,
  indexById,
  localDate,
  newOffType,
  type Allowance,
  type Cell,
  type CodePurpose,
  type Company,
  type CorrectionRequest,
  type CountedEntry,
  type HistoryLine,
  type LeaveRequest,
  type Notification,
  type Person,
  type Seconds,
  type ShiftType,
  type TapKey,
  type TapRecord,
  type User,
} from '@tallyshift/core';

interface StoredRecorder {
  id: string;
  name: string;
  /** Null once it is revoked. */
  token: string | null;
  tradedToken: string;
  createdBy: string;
  createdAt: Seconds;
  lastHeardAt: Seconds;
}

export type StoredChange = HistoryLine & { id: string };

/** All that one company has. */
export const emptyBooks = (company: Company) => ({
  company,
  pin: null as string | null,
  people: new Map<string, Person>(),
  entries: new Map<string, CountedEntry>(),
  changes: [] as StoredChange[],
  /** Newest first. */
  keys: [] as (TapKey & { staffId: string; signInId: string })[],
  taps: new Map<string, TapRecord & { recorderId: string | null }>(),
  recorders: new Map<string, StoredRecorder>(),
  dismissed: new Set<string>(),
  /** By staff id. */
  feeds: new Map<string, { key: string; staffId: string; userId: string }>(),
  corrections: new Map<string, CorrectionRequest>(),
  types: {
    shift: new Map<string, ShiftType>(),
    off: indexById(FIRST_OFF_TYPES.map((type) => newOffType(randomUUID(), type))),
  },
  cells: new Map<string, Cell & { updatedAt: Seconds; updatedBy: string }>(),
  ownPaidDays: [] as { id: string; staffId: string; dates: string[]; at: Seconds }[],
  leave: new Map<string, LeaveRequest>(),
  allowances: new Map<string, Allowance & { year: number }>(),
  /** Newest first. */
  notifications: [] as (Notification & { position: number })[],
  rings: new EventEmitter().setMaxListeners(0),
});
export type Books = ReturnType<typeof emptyBooks>;

interface StoredAccount {
  user: User;
  password: string;
  emailConfirmed: boolean;
  mailCopies: boolean;
  codes: { code: string; purpose: CodePurpose; tries: number; expiresAt: Seconds }[];
}

export const emptyMemory = () => ({
  /** By e-mail. */
  accounts: new Map<string, StoredAccount>(),
  mails: [] as { to: string; text: string }[],
  mailCounts: new Map<string, Seconds[]>(),
  /** By token. */
  signIns: new Map<string, User>(),
  companies: new Map<string, Books>(),
});
export type Memory = ReturnType<typeof emptyMemory>;

export const all = <Row>(table: Map<string, Row>) => [...table.values()];

export const everybody = (memory: Memory) =>
  all(memory.companies).flatMap((books) => all(books.people));

export function keep<Row extends { id: string }>(table: Map<string, Row>, row: Row) {
  table.set(row.id, row);
  return row;
}

export const todayIn = ({ company }: Books, now: Seconds) => localDate(now, company.timeZone);
