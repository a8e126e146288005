import { router } from 'expo-router';
import { BlankState } from '@/components/ui';

export const ADD_EMPLOYEE = { label: 'Add employee', onPress: () => router.push('/person/new') };

export const FirstEmployee = ({ line }: { line: string }) => (
  <BlankState icon="group-add" title="Add your first employee" line={line} action={ADD_EMPLOYEE} />
);
