import { router } from 'expo-router';
import { Button } from '@/components/ui';

/**
 * An approver's way to the form. It lies above the list, where the round button would float over
 * Approve. Without `staffId`, the form asks for whom.
 */
export const RequestButton = ({ staffId, variant }: { staffId?: string; variant?: 'quiet' }) => (
  <Button
    label="New"
    aria-label="New request"
    icon="add"
    variant={variant}
    compact
    onPress={() => router.push({ pathname: '/request-leave', params: { staffId } })}
  />
);
