import type { Workplace } from '../../dev/scenario';
import { openRota } from './rota';

/** A Thursday with something on every screen. */
export async function fillBakery(bakery: Workplace) {
  const ana = await bakery.hire('Ana');
  const bob = await bakery.add('Bob Wolfeschlegelsteinhausenbergerdorff', { hourlyRate: 98_765 });
  const rota = await openRota(bakery);
  await rota.plan(ana, { Morning: [16, 17, 19], Vacation: [18], Night: [20] });
  await rota.plan(bob, { Morning: [19], 'Day off': [20] });
  await bakery.addRecorder();
  await bakery.tap(ana, '2026-03-16 06:00');
  await bakery.tap(ana, '2026-03-19 09:00');
  await bakery.typeEntry(bob, '2026-03-17 06:00', '16:00');
  const entry = await bakery.typeEntry(ana, '2026-03-17 06:00', '15:00', [['10:00', '10:30']]);
  const correction = await ana.api.askCorrection({
    entryId: entry.id,
    start: entry.start,
    end: bakery.at('2026-03-17 15:30'),
    note: 'I stayed on for https://example.com/orders/weddingcakeforsaturday',
  });
  const leave = await ana.api.fileLeave({
    staffId: ana.id,
    offTypeId: (await rota.readTypes()).offs[0].id,
    from: '2026-03-23',
    to: '2026-03-25',
  });
  const ids = { ana: ana.id, bob: bob.id, entry: entry.id, leave: leave.id };
  return { ana, ids: { ...ids, correction: correction.id } };
}
