import { joinParts } from '@tallyshift/core';
import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Api } from './api/client';
import { BY_CURSOR } from './api/cursor-paging';
import { showDate, showTimeOfDay } from './display';

const ROWS_PER_PAGE = 30;
const OWN_LOCALE = { date: (date: string) => showDate(date, 'day'), time: showTimeOfDay };

/** A page of the inbox, with the dates and times of each text in the device's locale. */
export async function readInbox(api: Api, input: Parameters<Api['listNotifications']>[0]) {
  const page = await api.listNotifications(input);
  const items = page.items.map((row) => ({ ...row, text: joinParts(row.parts, OWN_LOCALE) }));
  return { ...page, items };
}

export const inboxQuery = (api: Api) =>
  infiniteQueryOptions({
    queryKey: ['inbox'],
    queryFn: ({ pageParam }) =>
      readInbox(api, { query: { limit: ROWS_PER_PAGE, cursor: pageParam ?? undefined } }),
    ...BY_CURSOR,
  });
