import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BlankState } from '@/components/ui';

export const ADD_EMPLOYEE = { label: 'Add employee', onPress: () => router.push('/person/new') };

export const FirstEmployee = (words: { line: string; children?: ReactNode }) => (
  <BlankState icon="group-add" title="Add your first employee" action={ADD_EMPLOYEE} {...words} />
);
