import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { radius } from '@/constants/theme';
import type { TypeLook } from '@/lib/schedule/type-looks';

/** A type's label on its colour. The name beside it is what a screen reader says. */
export function TypeMark({ type, size = 32 }: { type: TypeLook; size?: number }) {
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, backgroundColor: type.colour }]}
    >
      <Text
        variant={size < 32 ? 'tiny' : 'action'}
        allowFontScaling={false}
        selectable={false}
        style={{ color: type.ink }}
      >
        {type.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
