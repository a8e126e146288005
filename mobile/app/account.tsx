import { router } from 'expo-router';
import { useStore } from 'zustand';
import { SignOutRow } from '@/components/accounts/sign-out-row';
import { EraseAccount } from '@/components/own-account/erase-account';
import { OwnAccountRows } from '@/components/own-account/own-account-rows';
import { Avatar, ChoiceRow, Row, RowGroup, Screen } from '@/components/ui';
import { useServices } from '@/hooks/use-services';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';
import { describeRole } from '@/lib/staff-words';

const APPEARANCES = [
  { choice: 'dark', label: 'Dark', icon: 'dark-mode' },
  { choice: 'light', label: 'Light', icon: 'light-mode' },
  { choice: 'system', label: 'System', icon: 'contrast' },
] as const;

export default function Account() {
  const member = useMember();
  const { user, company, staff } = member;
  const { appearance } = useServices();
  const current = useStore(appearance).choice;
  return (
    <Screen title="Account" back="/">
      <RowGroup>
        <Row
          leading={<Avatar name={staff.name} size={48} />}
          label={staff.name}
          detail={user.email}
        />
        <Row icon="storefront" label="Company" value={company.name} />
        <Row icon="badge" label="Role" value={describeRole(staff)} />
      </RowGroup>
      {mayOpen(member, 'calendar-feed') && (
        <RowGroup>
          <Row
            icon="event-repeat"
            label="Calendar feed"
            detail="Your shifts and leave in your own calendar"
            onPress={() => router.push('/calendar-feed')}
          />
        </RowGroup>
      )}
      <OwnAccountRows />
      <RowGroup caption="Appearance">
        {APPEARANCES.map(({ choice, ...words }) => (
          <ChoiceRow
            key={choice}
            {...words}
            chosen={choice === current}
            onPress={() => appearance.setState({ choice })}
          />
        ))}
      </RowGroup>
      <SignOutRow />
      <EraseAccount />
    </Screen>
  );
}
