import * as z from '@tallyshift/core/zod';
import type { Endpoint } from '../api/endpoint';
import { idParams } from '../api/fields';
import type { IsoDate } from '../calendar/dates';
import { ownPasswordInput } from '../own-account/api';

export const COMPANY_DATA_TYPE = 'application/zip';

export const companyDataName = (today: IsoDate) => `tallyshift-data-${today}.zip`;

export const handOverInput = ownPasswordInput.extend({
  staffId: z.guid('Choose the new owner.').toLowerCase(),
});

const graveStep = {
  method: 'POST',
  access: 'owner',
  params: idParams,
  body: ownPasswordInput,
  status: 204,
} as const;

export const ownershipEndpoints = {
  handOverCompany: {
    ...graveStep,
    path: '/companies/:id/owner',
    summary: 'Make a linked person the owner. The former owner stays, with every permission.',
    body: handOverInput,
  },
  downloadCompanyData: {
    ...graveStep,
    path: '/companies/:id/data',
    summary: 'All of the company’s records, as a zip with a JSON file for each table',
    status: 200,
    reply: z.string(),
    sendsFile: COMPANY_DATA_TYPE,
  },
  eraseCompany: {
    ...graveStep,
    path: '/companies/:id/delete',
    summary: 'Delete the company and all of its records. People keep their accounts.',
  },
} as const satisfies Record<string, Endpoint>;
