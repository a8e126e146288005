import { expect } from 'vitest';
import { expectRefusal, pagesOf } from './fixtures';
import { test } from './planning';

test('40 cells for three linked people and one without the app give three notifications, and a repeat none', async ({
  bakery,
  owner,
  ana,
  rota,
}) => {
  const linked = [ana, await bakery.hire('Cy'), await bakery.hire('Dee')];
  const cells = [...linked, await bakery.add('Bob')].flatMap((person) =>
    Array.from({ length: 10 }, (_, n) => rota.cell(person, 12 - n, rota.day)),
  );
  expect(await owner.api.saveCells({ cells })).toEqual({ changed: 40, notified: 3 });
  expect(await owner.api.saveCells({ cells })).toEqual({ changed: 0, notified: 0 });
  for (const person of linked) {
    expect(await person.api.listNotifications()).toMatchObject({
      unread: 1,
      items: [
        {
          staffId: person.id,
          kind: 'schedule',
          refId: `${person.id}_2026-03-03`,
          text: 'Tue 3 Mar: Day, Wed 4 Mar: Day, Thu 5 Mar: Day, and 7 more days',
          read: false,
        },
      ],
    });
  }
});

test('a waiting call answers when a row comes, and `after` leaves out the older ones', async ({
  ana,
  rota,
}) => {
  await rota.plan(ana, rota.day, 3);
  const { latest } = await ana.api.listNotifications();
  expect(await ana.api.listNotifications({ after: latest })).toMatchObject({
    items: [],
    unread: 1,
    latest,
  });
  const waiting = ana.api.listNotifications({ after: latest, wait: 25 });
  await rota.plan(ana, null, 3);
  expect(await waiting).toMatchObject({
    items: [{ text: 'Tue 3 Mar: nothing planned' }],
    unread: 2,
  });
  await expectRefusal(ana.api.listNotifications({ wait: 26 }), 400, 'wait');
  expect(await pagesOf((cursor) => ana.api.listNotifications({ limit: 1, cursor }))).toHaveLength(
    2,
  );
});

test('a change stays unseen until its notification is read', async ({ owner, ana, rota }) => {
  await rota.plan(ana, rota.day, 3);
  const { latest } = await ana.api.listNotifications();
  await rota.plan(ana, rota.day, 4);
  await ana.api.markAllRead({ through: latest, kind: 'schedule' });
  expect(await owner.api.listUnseen()).toEqual({ staffIds: [ana.id] });

  const { items, unread } = await ana.api.listNotifications();
  expect(unread).toBe(1);
  expect(await ana.api.markNotification({ id: items[0].id, read: true })).toMatchObject({
    read: true,
  });
  expect(await owner.api.listUnseen()).toEqual({ staffIds: [] });
});
