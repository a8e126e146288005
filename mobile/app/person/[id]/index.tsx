import { router } from 'expo-router';
import { LeaveTotalsRow } from '@/components/leave/leave-totals-row';
import { AppAccessCard } from '@/components/team/app-access-card';
import { PartingRows } from '@/components/team/parting-rows';
import { RoutedPerson } from '@/components/team/routed-person';
import { TermsRows } from '@/components/team/terms-rows';
import { Button, Screen } from '@/components/ui';
import { describeRole } from '@/lib/staff-words';

export default function PersonRoute() {
  return (
    <RoutedPerson>
      {(person) => (
        <Screen
          title={person.name}
          subtitle={describeRole(person)}
          back="/team"
          actions={
            <Button
              label="Edit"
              icon="edit"
              variant="quiet"
              compact
              onPress={() => router.push(`/person/${person.id}/edit`)}
            />
          }
        >
          <AppAccessCard person={person} />
          <TermsRows person={person} />
          <LeaveTotalsRow staffId={person.id} />
          <PartingRows person={person} />
        </Screen>
      )}
    </RoutedPerson>
  );
}
