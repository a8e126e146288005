import {
  COMPANY_DATA_TYPE,
  companyDataName,
  found,
  handOver,
  ownCompany,
  type ownershipEndpoints,
} from '@tallyshift/core';
import { FileReply, type Handlers } from './handlers';
import { keep, todayIn } from './memory';
import { checkOwnPassword } from './own-account';

export const ownershipHandlers: Handlers<typeof ownershipEndpoints> = {
  handOverCompany({ memory, books, caller, params, body }) {
    const company = ownCompany(books.company, params.id);
    checkOwnPassword(memory, caller, body);
    const person = (id: string) => found(books.people.get(id));
    const { ownerId, people } = handOver(person(caller.person.id), person(body.staffId));
    for (const changed of people) keep(books.people, changed);
    books.company = { ...company, ownerId };
  },

  downloadCompanyData({ memory, books, caller, params, body, now }) {
    const company = ownCompany(books.company, params.id);
    checkOwnPassword(memory, caller, body);
    // The app passes the file on unread, so the company's JSON stands in for the zip.
    const bytes = Uint8Array.from(Buffer.from(JSON.stringify(company)));
    return new FileReply(companyDataName(todayIn(books, now)), COMPANY_DATA_TYPE, bytes);
  },

  eraseCompany({ memory, books, caller, params, body }) {
    const { id } = ownCompany(books.company, params.id);
    checkOwnPassword(memory, caller, body);
    memory.companies.delete(id);
  },
};
