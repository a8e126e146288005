import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Shows that a sheet can be pulled down. */
export function Grabber() {
  const { outline } = usePalette();
  return <View style={[styles.grabber, { backgroundColor: outline }]} />;
}

const styles = StyleSheet.create({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
  },
});
