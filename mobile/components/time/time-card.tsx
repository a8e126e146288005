import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { space, type ColorName } from '@/constants/theme';

interface Props {
  leading?: ReactNode;
  title: string;
  /** Hours or pay, beside the title. */
  figure?: string;
  /** A pill beside the title, or beneath one that is long. */
  status?: ReactNode;
  onPress: () => void;
  /** Details, which flow over as many lines as they need. */
  children?: ReactNode;
}

/** The card that Today, Entries and Report list. */
export function TimeCard({ leading, title, figure, status, onPress, children }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.line, !figure && styles.flowing]}>
          <Text variant="strong" numberOfLines={2} style={styles.yielding}>
            {title}
          </Text>
          {figure ? (
            <View>
              <Text variant="action" tabular>
                {figure}
              </Text>
            </View>
          ) : (
            status
          )}
        </View>
        {children ? <View style={[styles.flowing, styles.details]}>{children}</View> : null}
      </View>
    </Card>
  );
}

interface Detail {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function CardDetail({ label, icon, color = 'muted' }: Detail) {
  return (
    <View style={styles.detail}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="detail" color={color} style={styles.yielding}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  body: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  flowing: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  yielding: { flexShrink: 1 },
  details: { alignItems: 'center', columnGap: space.md },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
