import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { space } from '@/constants/theme';

interface Props {
  icon: IconName;
  /** Nothing that needs a thought. */
  quiet?: boolean;
  lines?: number;
  children: ReactNode;
}

/** One line about a request, after its icon. */
export function Fact({ icon, quiet, lines, children }: Props) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} />
      <Text
        variant="note"
        color={quiet ? 'muted' : 'text'}
        numberOfLines={lines}
        style={styles.words}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, minWidth: 0, marginTop: -1 },
});
