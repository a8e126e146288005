import { InviteMailScreen } from '@/components/mail/invite-mail-screen';
import { RoutedPerson } from '@/components/team/routed-person';

export default function MailInvite() {
  return <RoutedPerson>{(person) => <InviteMailScreen {...person} />}</RoutedPerson>;
}
