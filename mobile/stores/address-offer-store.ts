import type { DeviceStorage } from '@/lib/adapters';
import { keptStore } from './kept-store';

/** Open from joining a company on this device until the user declines to confirm their e-mail. */
export const openAddressOfferStore = ({ plain }: DeviceStorage) =>
  keptStore(plain, 'address-offer', { open: false });
