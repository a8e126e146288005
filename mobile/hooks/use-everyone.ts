import { useQuery } from '@tanstack/react-query';
import { everyoneQuery } from '@/lib/team-api';
import { useServices } from './use-services';

/** All the staff that the user may see: current ones by name, then archived ones by name. */
export const useEveryone = () => useQuery(everyoneQuery(useServices().api));
