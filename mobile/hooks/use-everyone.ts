import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { everyoneQuery } from '@/lib/team-api';
import { useServices } from './use-services';

const WATCH_MS = 5000;

/**
 * All the staff that the user may see: current ones by name, then archived ones by name. `watch`
 * keeps reading, for a screen that waits for someone to join.
 */
export const useEveryone = ({ watch = false } = {}) =>
  useQuery({
    ...everyoneQuery(useServices().api),
    subscribed: useIsFocused(),
    refetchInterval: watch && WATCH_MS,
  });
