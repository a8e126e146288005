import { dateField } from '@tallyshift/core';
import { useLocalSearchParams } from 'expo-router';
import { PersonEditor } from '@/components/team/person-editor';
import { RoutedPerson } from '@/components/team/routed-person';

export default function EditPersonRoute() {
  const from = dateField.safeParse(useLocalSearchParams().from).data;
  return <RoutedPerson>{(person) => <PersonEditor person={person} from={from} />}</RoutedPerson>;
}
