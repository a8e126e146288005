import {
  datesIn,
  dayOfMonth,
  endsNextDay,
  termsOn,
  weekAround,
  type IsoDate,
  type Period,
} from '@tallyshift/core';
import { paperColors } from '@/constants/theme';
import { calendarWeeks } from '../calendar-weeks';
import { showDate, showTimeOfDay } from '../display';
import { sumUp, typeOn, type PersonPlan } from '../schedule/person-month';
import { planFigures } from '../schedule/plan-figures';
import { markup } from './markup';
import { pageHead, pagesWith, printoutName, type Printout } from './printout';

const { faint, rule, ink } = paperColors;

/** With more types than this, the page is set tighter so that it stays one page. */
const ROOMY_TYPES = 8;

const STYLE = `
  th { padding: 3pt 5pt; border: 0; border-bottom: 1.5pt solid ${ink}; text-align: left; }
  td { height: 78pt; padding: 3pt 5pt; vertical-align: top; font-size: 9.5pt; }
  small { color: ${faint}; }
  time { display: flex; align-items: center; justify-content: space-between; margin-bottom: 2pt; font-size: 10pt; }
  time span { width: 22pt; height: 5pt; border-radius: 3pt; }
  td b, td i { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; font-size: 1.1em; }
  dl { display: flex; justify-content: space-between; gap: 12pt; margin: 14pt 0 4pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${ink}; }
  dt { color: ${faint}; }
  dd { font-size: 14pt; font-weight: bold; }
  ul { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); column-gap: 20pt; font-size: 10pt; }
  li { display: flex; justify-content: space-between; gap: 8pt; padding: 4pt 0; border-bottom: 0.75pt solid ${rule}; white-space: nowrap; }
  li bdi { overflow: hidden; text-overflow: ellipsis; }
  .tight td { height: 56pt; font-size: 7pt; }
  .tight ul { grid-template-columns: repeat(3, minmax(0, 1fr)); font-size: 8pt; }
  .tight li { padding: 1.5pt 0; }`;

function dayBox(plan: PersonPlan, date: IsoDate | null) {
  if (!date) return markup`<td></td>`;
  const day = dayOfMonth(date);
  const type = typeOn(plan, date);
  if (!type) return markup`<td><time>${day}</time></td>`;
  if (type.kind === 'off')
    return markup`<td class="shaded"><time>${day}</time> <i><bdi>${type.name}</bdi></i></td>`;
  const times = termsOn(type.times, date);
  return markup`
    <td>
      <time>${day}<span style="background: ${type.colour}"></span></time>
      <b><bdi>${type.name}</bdi></b>
      <p>${showTimeOfDay(times.start)} –</p>
      <p>${showTimeOfDay(times.end)}</p>
      ${endsNextDay(times) ? markup`<small>next day</small>` : ''}
    </td>`;
}

/** One person's month on one page. */
export function personPrintout(plan: PersonPlan, month: Period, withPay: boolean): Printout {
  const { company, person } = plan;
  const sums = sumUp(plan, month);
  const figures = [
    { label: 'Shifts', value: sums.shifts },
    // Free days that were left empty are not counted, so a 0 would mislead.
    ...(sums.daysOff > 0 ? [{ label: 'Days off', value: sums.daysOff }] : []),
    ...planFigures(withPay ? sums : { ...sums, pay: undefined }, company.currency),
  ];
  const weekdays = datesIn(weekAround(month.from, company.weekStart));
  const weeks = calendarWeeks(month, company.weekStart);
  const page = markup`
    <section class="${sums.counts.length > ROOMY_TYPES ? 'tight' : 'roomy'}">
      ${pageHead(person.name, company.name, month)}
      <table>
        <tr>${weekdays.map((date) => markup`<th>${showDate(date, 'shortWeekday')}</th>`)}</tr>
        ${weeks.map((week) => markup`<tr>${week.map((date) => dayBox(plan, date))}</tr>`)}
      </table>
      <dl>${figures.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
      <ul>${sums.counts.map(({ type, days }) => markup`<li><bdi>${type.name}</bdi> <b>${days}</b></li>`)}</ul>
    </section>`;
  return {
    name: printoutName(person.name, month),
    orientation: 'portrait',
    html: pagesWith(STYLE, [page]),
  };
}
