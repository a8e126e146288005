import type { Story } from './story';

/** People have read all but the last few days' news. */
export function notificationsChapter({ bakery: { owner }, staff, on }: Story) {
  on(-3, '19:00', async () => {
    const { items: linked } = await owner.api.listStaff({ status: 'linked' });
    for (const { id } of linked) {
      const { api } = staff.find((person) => person.id === id)?.phone ?? owner;
      await api.markAllRead({ through: (await api.listNotifications()).latest });
    }
  });
}
