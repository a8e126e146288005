import type { Column } from '../spreadsheet/sheet';

export const sharedColumns = (currency: string) =>
  ({
    name: ['Name', 'text', 28],
    date: ['Date', 'date', 12],
    hours: ['Hours', 'amount', 11],
    overtime: ['Overtime', 'amount', 11],
    pay: [`Pay (${currency})`, 'amount', 18],
  }) satisfies Record<string, Column>;
