import { createContext, use } from 'react';
import type { Services } from '@/lib/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app must be inside a ServicesProvider.');
  return services;
}
