import { toInstant, type Seconds } from '../calendar/instants';
import { Refusal } from '../refusal';
import type { Company, CompanyChange, NewCompany } from './api';

export const newCompany = (
  id: string,
  input: NewCompany,
  ownerId: string,
  now: Seconds,
): Company => ({
  ...input,
  id,
  ownerId,
  modules: { time: true, schedule: true, leave: true },
  hasRecorderPin: false,
  createdAt: toInstant(now),
});

export function changeCompany(company: Company, change: CompanyChange): Company {
  const modules = { ...company.modules, ...change.modules };
  if (!Object.values(modules).includes(true)) {
    throw new Refusal('invalid', { field: 'modules', message: 'Keep at least one module on.' });
  }
  return { ...company, ...change, modules };
}
