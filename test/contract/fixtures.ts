import { test as base, expect } from 'vitest';
import {
  clientOf,
  openCompany,
  type Client,
  type Colleague,
  type Workplace,
} from '../../dev/scenario';
import { createFakeBackend } from '../fake/fake-backend';
import type { MailingBackend } from '../support/mailbox';
import { startRealBackend } from '../support/real-backend';

interface Fixtures {
  backendKind: 'real' | 'fake';
  fileBackend: MailingBackend;
  backend: MailingBackend;
  visitor: Client;
  bakery: Workplace;
  owner: Colleague;
  ana: Colleague;
}

/** Each test runs on the real server and on the fake, from Monday 2 March 2026, 08:00 in New York. */
export const test = base.extend<Fixtures>({
  backendKind: ['real', { injected: true, scope: 'file' }],
  fileBackend: [
    async ({ backendKind }, provide) => {
      if (backendKind === 'fake') return provide(createFakeBackend());
      const backend = await startRealBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'file' },
  ],
  backend: async ({ fileBackend }, provide) => {
    fileBackend.clock.reset();
    await provide(fileBackend);
  },
  visitor: ({ backend }, provide) => provide(clientOf(backend.wire)),
  bakery: async ({ backend }, provide) => provide(await openCompany(backend)),
  owner: ({ bakery }, provide) => provide(bakery.owner),
  ana: async ({ bakery }, provide) => provide(await bakery.hire('Ana')),
});

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** With `field`, the refusal must have a message for that input. */
export const expectRefusal = (call: Promise<unknown>, status: number, field?: string) =>
  expect(call).rejects.toMatchObject({
    status,
    code: expect.any(String),
    ...(field && { fields: { [field]: expect.any(String) } }),
  });

export const idsOf = (list: { items: { id: string }[] }) => list.items.map((item) => item.id);

export async function pagesOf<Item>(
  read: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>,
  cursor?: string,
): Promise<Item[][]> {
  const { items, nextCursor } = await read(cursor);
  return [items, ...(nextCursor === null ? [] : await pagesOf(read, nextCursor))];
}

/** The company's entries must be these, oldest first, in company time. */
export async function expectEntries(bakery: Workplace, ...spans: [string, string | null][]) {
  const { items } = await bakery.owner.api.listEntries();
  expect(items.map(({ start, end }) => [start, end]).reverse()).toEqual(
    spans.map(([start, end]) => [bakery.at(start), end && bakery.at(end)]),
  );
}
