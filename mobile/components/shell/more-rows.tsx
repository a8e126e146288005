import { router, type Href } from 'expo-router';
import { Row, RowGroup, type IconName } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';

interface Destination {
  href: Href & string;
  /** The route that decides who sees the row, where that is not the one it opens. */
  needs?: string;
  icon: IconName;
  label: string;
  detail: string;
}

const GROUPS: Record<string, Destination[]> = {
  Company: [
    {
      href: '/company-settings',
      icon: 'storefront',
      label: 'Company settings',
      detail: 'Name, time zone, currency and week',
    },
    {
      href: '/modules',
      icon: 'widgets',
      label: 'Modules',
      detail: 'Use only the parts that you need',
    },
    {
      href: '/permissions',
      icon: 'admin-panel-settings',
      label: 'Permissions',
      detail: 'Who helps you run what',
    },
    {
      href: '/ownership',
      icon: 'key',
      label: 'Ownership and data',
      detail: 'Hand over, download or delete',
    },
  ],
  Payroll: [
    {
      href: '/close-period',
      icon: 'lock',
      label: 'Close the period',
      detail: 'Check, lock and export',
    },
    {
      href: '/pay-rules',
      icon: 'more-time',
      label: 'Overtime and breaks',
      detail: 'Weekly overtime and the automatic break',
    },
  ],
  Planning: [
    {
      href: '/schedule-types',
      needs: 'shift-type',
      icon: 'palette',
      label: 'Shift types',
      detail: 'Times, breaks and colours',
    },
    {
      href: '/schedule-types?kind=off',
      needs: 'off-type',
      icon: 'beach-access',
      label: 'Day-off types',
      detail: 'Vacation, sick leave and others',
    },
  ],
  'At the door': [
    {
      href: '/recorder-setup',
      icon: 'contactless',
      label: 'Recorder mode',
      detail: 'Let people clock in on this device',
    },
    {
      href: '/recorder-list',
      icon: 'devices',
      label: 'Recorders',
      detail: 'The devices in use, and their PIN',
    },
  ],
};

/** Each user sees the rows that they may open. */
export function MoreRows() {
  const member = useMember();
  return Object.entries(GROUPS).map(([caption, destinations]) => {
    const open = destinations.filter(({ href, needs }) => mayOpen(member, needs ?? href.slice(1)));
    if (open.length === 0) return null;
    return (
      <RowGroup key={caption} caption={caption}>
        {open.map(({ href, icon, label, detail }) => (
          <Row key={href} {...{ icon, label, detail }} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    );
  });
}
