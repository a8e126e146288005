import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui';
import { space } from '@/constants/theme';

/** Heads a group of cards inside a list. */
export const GroupCaption = ({ children }: { children: string }) => (
  <View style={styles.apart}>
    <Caption>{children}</Caption>
  </View>
);

const styles = StyleSheet.create({ apart: { paddingTop: space.md } });
