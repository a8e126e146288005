import type { NewStaff } from '@tallyshift/core';

export const SHIFTS = {
  Early: { start: '05:00', end: '13:30', unpaidBreakMin: 30, colour: '#F5B83D' },
  Counter: { start: '07:30', end: '16:00', unpaidBreakMin: 30, colour: '#56B9F2' },
  Late: { start: '13:30', end: '22:00', unpaidBreakMin: 30, colour: '#FF8A66' },
  Night: { start: '21:30', end: '06:00', unpaidBreakMin: 30, colour: '#5856D6' },
  Rounds: { start: '06:00', end: '18:00', unpaidBreakMin: 240, colour: '#4CC98A' },
  Market: { start: '08:00', end: '13:00', unpaidBreakMin: 0, colour: '#F28DC0' },
};

export interface Part extends Partial<NewStaff> {
  name: string;
  shift: keyof typeof SHIFTS;
  workDays: number[];
  withoutApp?: true;
}

const MON_TO_FRI = [1, 2, 3, 4, 5];
const TUE_TO_SAT = [2, 3, 4, 5, 6];
const WED_TO_SUN = [3, 4, 5, 6, 0];
const SAT_TO_WED = [6, 0, 1, 2, 3];

const part = (
  name: string,
  hourlyRate: number,
  shift: Part['shift'],
  workDays: number[],
): Part => ({
  name,
  hourlyRate,
  shift,
  workDays,
});

export const CAST = {
  Ana: part('Ana Ribeiro', 20, 'Counter', MON_TO_FRI),
  Marcus: { ...part('Marcus Webb', 27.5, 'Early', MON_TO_FRI), perms: { time: true } },
  Priya: {
    ...part('Priya Nair', 25, 'Counter', TUE_TO_SAT),
    perms: { schedule: true, leave: true },
  },
  Tomasz: part('Tomasz Wójcik', 24.75, 'Night', SAT_TO_WED),
  Idris: part('Idris Okafor', 24, 'Night', TUE_TO_SAT),
  Hana: part('Hana Sato', 22, 'Early', WED_TO_SUN),
  Mateo: part('Mateo Álvarez', 19.5, 'Rounds', TUE_TO_SAT),
  Grace: part('Grace Lindqvist', 18.5, 'Late', TUE_TO_SAT),
  Yusuf: part('Yusuf Demir', 18.5, 'Late', SAT_TO_WED),
  Lily: { ...part('Lily Tran', 16.15, 'Market', [6, 0]), dailyNormHours: 6 },
  Bob: { ...part('Bob Kessler', 17, 'Late', [1, 3, 5]), withoutApp: true },
  Colin: part('Colin Doyle', 18, 'Counter', SAT_TO_WED),
} satisfies Record<string, Part>;

export type FirstName = keyof typeof CAST;
