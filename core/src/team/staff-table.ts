import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { newStaffInput, type ImportedPerson } from './api';
import { checkTeamSize, type Person } from './person';

/** The rows of a spreadsheet or a CSV file, the first at index 0. */
export type StaffTable = unknown[][];

const COLUMNS = {
  name: ['Name', 'Full name', 'Employee', 'Employee name'],
  hourlyRate: ['Rate', 'Hourly rate', 'Pay rate'],
  overtimeMultiplier: ['Overtime multiplier', 'Multiplier'],
  dailyNormHours: ['Daily norm', 'Daily norm hours', 'Norm'],
} as const;
type Field = keyof typeof COLUMNS;
const FIELDS = Object.keys(COLUMNS) as Field[];

const MOST_ERRORS = 100;

const TOTAL = /^(grand |sub-?)?totals?:?$/i;

function textOf(cell: unknown): string {
  // A spreadsheet shows 15 digits, and hides the binary noise after them.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  // A cell that holds only a time lies on the spreadsheet's day zero.
  if (cell instanceof Date && cell.getUTCFullYear() < 1905)
    return new Date(+cell + 500).toISOString().slice(11, 16);
  return String(cell ?? '')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

/** "Hourly_Rate (USD):" is "hourlyrate". */
const lettersOf = (cell: unknown) =>
  textOf(cell)
    .toLowerCase()
    .replace(/[([].*|[^a-z]/g, '');

const fieldByHeading = new Map(
  FIELDS.flatMap((field) => COLUMNS[field].map((heading) => [lettersOf(heading), field])),
);

const fieldsIn = (row: unknown[]) => row.map((cell) => fieldByHeading.get(lettersOf(cell)));

export function isHeadingRow(row: unknown[]): boolean {
  const fields = fieldsIn(row);
  return fields.includes('name') && fields.includes('hourlyRate');
}

const UNITS: Record<Exclude<Field, 'name'>, RegExp> = {
  hourlyRate: /[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b|(\/|per )h(ou)?r?$/gu,
  overtimeMultiplier: /^[x×]|[x×]$/i,
  dailyNormHours: /h((ou)?rs?)?$/i,
};

function valueOf(field: Field, text: string) {
  if (field === 'name') return text;
  const clock = field === 'dailyNormHours' && /^(\d\d?):([0-5]\d)(:00)?$/.exec(text);
  return clock ? Number(clock[1]) + Number(clock[2]) / 60 : text.replace(UNITS[field], '');
}

/** The person in a row, or what is wrong with it. */
function readRow(cells: string[], fields: (Field | undefined)[]) {
  if (cells.slice(fields.length).some(Boolean)) {
    return 'It has more cells than there are headings. Put quotes around a value with a comma.';
  }
  const given = fields.flatMap((field, column) =>
    field && cells[column] ? [[field, valueOf(field, cells[column])]] : [],
  );
  const { data, error } = newStaffInput.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = FIELDS.flatMap((field) => {
    const issue = error.issues.find(({ path }) => path[0] === field);
    const value = cells[fields.indexOf(field)]?.slice(0, 30);
    return issue ? `${COLUMNS[field][0]}${value ? ` “${value}”` : ''}: ${issue.message}` : [];
  });
  return problems.join(' ');
}

const unreadable = (message: string, fields?: Record<string, string>) =>
  new Refusal('invalid', { message, fields });

export function checkTableSize(rows: number, columns: number) {
  const { importRows, importCells } = LIMITS;
  if (rows <= importRows && rows * columns <= importCells) return;
  throw unreadable(
    `This file reaches to row ${rows} and column ${columns}. The limit is ${importRows} rows and ${importCells} cells, empty ones included. Copy the staff into a new file.`,
  );
}

const keyOf = (name: string) => textOf(name).toLowerCase();

type ListedPerson = Omit<ImportedPerson, 'onTeam'>;

export function readStaffTable(table: StaffTable): ListedPerson[] {
  const headingsAt = table.findIndex(isHeadingRow);
  if (headingsAt < 0) throw unreadable('No row has the headings Name and Rate.');
  const fields = fieldsIn(table[headingsAt] ?? []);
  const twice = FIELDS.find((field) => fields.indexOf(field) !== fields.lastIndexOf(field));
  if (twice)
    throw unreadable(`Two columns hold the ${COLUMNS[twice][0].toLowerCase()}. Remove one.`);

  const people = new Map<string, ListedPerson>();
  const problems: [row: number, problem: string][] = [];
  for (const [index, raw] of table.entries()) {
    const cells = raw.map(textOf);
    if (index <= headingsAt || !cells.some(Boolean) || isHeadingRow(cells)) continue;
    if (TOTAL.test(cells[fields.indexOf('name')] ?? '')) continue;
    const row = index + 1;
    const person = readRow(cells, fields);
    const key = typeof person === 'string' ? '' : keyOf(person.name);
    const namesake = people.get(key);
    if (typeof person === 'string') problems.push([row, person]);
    else if (namesake)
      problems.push([
        row,
        `Row ${namesake.row} has the same name. Add an initial to tell them apart.`,
      ]);
    else people.set(key, { ...person, row });
    if (people.size > LIMITS.staffPerCompany || problems.length === MOST_ERRORS) break;
  }

  const items = [...people.values()];
  if (problems[0]) {
    throw unreadable(
      `Row ${problems[0].join(': ')}`,
      Object.fromEntries(problems.map(([row, problem]) => [`row.${row}`, problem])),
    );
  }
  if (items.length === 0) throw unreadable('There is nobody under the headings.');
  return items;
}

/** Marks the names that the team already has, so that nobody is added twice. */
export function markOnTeam(listed: ListedPerson[], team: Pick<Person, 'name'>[]): ImportedPerson[] {
  const names = new Set(team.map((person) => keyOf(person.name)));
  const items = listed.map((person) => ({ onTeam: names.has(keyOf(person.name)), ...person }));
  checkTeamSize(team.length + items.filter((person) => !person.onTeam).length);
  return items;
}
