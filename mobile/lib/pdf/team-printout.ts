import {
  cellId,
  datesIn,
  dayOfMonth,
  isWeekend,
  termsOn,
  type Company,
  type IsoDate,
  type Period,
  type ScheduleCell,
  type Staff,
} from '@tallyshift/core';
import { paperColors } from '@/constants/theme';
import { showDate } from '../display';
import type { ShownShift, ShownType, ShownTypes } from '../schedule/type-looks';
import { showShiftTimes } from '../schedule/type-words';
import { markup } from './markup';
import { lengthClass, pageHead, pagesWith, printoutName, type Printout } from './printout';

/** The pages are cut here, because WebKit does not repeat a table's head. */
const PEOPLE_PER_PAGE = 15;

const { faint, ink } = paperColors;

const STYLE = `
  th, td { height: 24pt; text-align: center; white-space: nowrap; overflow: hidden; }
  thead th { border-bottom: 1.5pt solid ${ink}; }
  thead small { display: block; font-size: 6.5pt; font-weight: normal; }
  tr > :first-child { width: 116pt; padding: 0 4pt; text-align: left; white-space: normal; line-height: 1.15; }
  th.long { font-size: 6pt; }
  td i { font-size: 7.5pt; color: ${faint}; }
  .label { display: inline-block; min-width: 13pt; border-bottom: 2.5pt solid; text-align: center; }
  footer { display: flex; flex-wrap: wrap; align-items: baseline; gap: 3pt 14pt; margin-top: 8pt; font-size: 8pt; }
  footer > :last-child { margin-left: auto; color: ${faint}; }`;

interface TeamPlan {
  company: Company;
  staff: Staff[];
  types: ShownTypes;
  cells: ScheduleCell[];
}

const dayClass = (date: IsoDate) => (isWeekend(date) ? 'shaded' : 'plain');

/** The reason for a day off is nobody else's business. */
function labelOf(type: ShownType | undefined) {
  if (!type) return '';
  if (type.kind === 'off') return markup`<i>Off</i>`;
  return markup`<b class="label" style="border-color: ${type.colour}">${type.label}</b>`;
}

function keyLine(type: ShownShift, month: Period) {
  const changes = type.times
    .filter(({ from }) => from > month.from && from <= month.to)
    .map((times) => `; from ${showDate(times.from, 'short')}, ${showShiftTimes(times)}`);
  const atFirst = showShiftTimes(termsOn(type.times, month.from));
  return markup`<p>${labelOf(type)} <bdi>${type.name}</bdi>, ${atFirst}${changes}</p>`;
}

/** Everyone's month, for the wall. */
export function teamPrintout({ company, staff, types, cells }: TeamPlan, month: Period): Printout {
  const dates = datesIn(month);
  const typeAt = new Map(cells.map((cell) => [cell.id, types.byId.get(cell.typeId)]));
  const rows = staff
    .map((person) => ({
      person,
      days: dates.map((date) => ({ date, type: typeAt.get(cellId({ staffId: person.id, date })) })),
    }))
    .filter(({ person, days }) => person.status !== 'archived' || days.some((day) => day.type));
  const dayHeads = dates.map(
    (date) => markup`
      <th class="${dayClass(date)}"><small>${showDate(date, 'shortWeekday')}</small>${dayOfMonth(date)}</th>`,
  );

  const pageCount = Math.ceil(rows.length / PEOPLE_PER_PAGE);
  const pages = Array.from({ length: pageCount }, (_, index) => {
    const onPage = rows.slice(index * PEOPLE_PER_PAGE, (index + 1) * PEOPLE_PER_PAGE);
    const used = new Set(onPage.flatMap(({ days }) => days.map((day) => day.type)));
    const lines = onPage.map(
      ({ person, days }) => markup`
        <tr>
          <th class="${lengthClass(person.name)}"><bdi>${person.name}</bdi></th>
          ${days.map(({ date, type }) => markup`<td class="${dayClass(date)}">${labelOf(type)}</td>`)}
        </tr>`,
    );
    return markup`
      <section>
        ${pageHead(company.name, 'Team schedule', month)}
        <table><thead><tr><th>Name</th>${dayHeads}</tr></thead><tbody>${lines}</tbody></table>
        <footer>
          ${types.shifts.filter((type) => used.has(type)).map((type) => keyLine(type, month))}
          <p>Page ${index + 1} of ${pageCount}</p>
        </footer>
      </section>`;
  });
  return {
    name: printoutName(company.name, month),
    orientation: 'landscape',
    html: pagesWith(STYLE, pages),
  };
}
