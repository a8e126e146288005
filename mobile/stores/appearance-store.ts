import type { Scheme } from '@/constants/theme';
import type { DeviceStorage } from '@/lib/adapters';
import { keptStore } from './kept-store';

export const openAppearanceStore = ({ plain }: DeviceStorage) =>
  keptStore<{ choice: Scheme | 'system' }>(plain, 'appearance', { choice: 'dark' });
