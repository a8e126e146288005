import { router, type Href } from 'expo-router';
import { Row, RowGroup, type IconName } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { mayOpen } from '@/lib/route-access';

interface Destination {
  href: Href & string;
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
      href: '/permissions',
      icon: 'admin-panel-settings',
      label: 'Permissions',
      detail: 'Who helps you run what',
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
    const open = destinations.filter(({ href }) => mayOpen(member, href.slice(1)));
    if (open.length === 0) return null;
    return (
      <RowGroup key={caption} caption={caption}>
        {open.map(({ href, ...words }) => (
          <Row key={href} {...words} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    );
  });
}
