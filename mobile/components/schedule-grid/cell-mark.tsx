import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  mark: 'unsaved' | 'warning' | 'leave';
  style?: StyleProp<ViewStyle>;
}

/** A sign in a cell's corner, on a disc of its own so that it shows on any colour. */
export function CellMark({ mark, style }: Props) {
  const { card, brand } = usePalette();
  return (
    <View style={[styles.disc, { backgroundColor: card }, style]}>
      {mark === 'unsaved' && <View style={[styles.dot, { backgroundColor: brand }]} />}
      {mark === 'warning' && <Icon name="warning" size={12} color="warning" />}
      {mark === 'leave' && <Icon name="lock" size={11} color="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 2, borderRadius: radius.round },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
