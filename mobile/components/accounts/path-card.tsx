import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  icon: IconName;
  title: string;
  line: string;
  href: Href;
}

/** One of the ways into a company. */
export function PathCard({ icon, title, line, href }: Props) {
  const { accentTint } = usePalette();
  return (
    <Card onPress={() => router.push(href)} style={styles.card}>
      <View style={[styles.icon, { backgroundColor: accentTint }]}>
        <Icon name={icon} size={24} color="accent" />
      </View>
      <View style={styles.words}>
        <Text variant="button">{title}</Text>
        <Text variant="detail" color="muted">
          {line}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  icon: { padding: space.md, borderRadius: radius.button },
  words: { flex: 1, gap: 2 },
});
