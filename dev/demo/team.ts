import { FIRST_DAY, type Story } from './story';

export function teamChapter({ bakery: { company, owner }, on, phoneOf }: Story) {
  on(FIRST_DAY - 1, '09:00', () =>
    owner.api.changeCompany({ id: company.id, autoBreak: { afterHours: 6, minutes: 30 } }),
  );
  on(-24, '10:15', () => owner.api.changeStaff({ id: phoneOf('Hana').id, hourlyRate: 23.5 }));
  on(-18, '20:30', () => owner.api.archiveStaff({ id: phoneOf('Colin').id }));
}
