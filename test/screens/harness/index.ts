import { openCompany } from '../../../dev/scenario';
import { createFakeBackend } from '../../fake/fake-backend';

export * from './gestures';
export { launch } from './launch';

/** A new fake backend that holds the company "Bakery" and its owner, Olivia. */
export async function fakeBakery() {
  const backend = createFakeBackend();
  return { backend, bakery: await openCompany(backend) };
}
