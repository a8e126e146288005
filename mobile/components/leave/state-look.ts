import type { DayAway } from '@tallyshift/core';
import type { ViewStyle } from 'react-native';

/** Taken days are solid, planned ones outlined and pending ones dashed. */
export const stateLook = (state: DayAway['state'], colour: string): ViewStyle => ({
  borderWidth: 2,
  borderColor: colour,
  borderStyle: state === 'pending' ? 'dashed' : 'solid',
  ...(state === 'taken' && { backgroundColor: colour }),
});
