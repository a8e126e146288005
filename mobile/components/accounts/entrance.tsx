import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark, PageTitle, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';

/** The frame of the screens that come before a company: the mark, a title and a line. */
export function Entrance({
  title,
  line,
  children,
}: {
  title: string;
  line: string;
  children: ReactNode;
}) {
  return (
    <Screen width="narrow">
      <PageTitle title={title} />
      <View style={styles.middle}>
        <View style={styles.brand}>
          <BrandMark size={44} />
          <Text variant="sheetTitle">Tallyshift</Text>
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="welcome">
            {title}
          </Text>
          <Text color="muted">{line}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.lg },
  words: { gap: space.xs, marginBottom: space.sm },
});
