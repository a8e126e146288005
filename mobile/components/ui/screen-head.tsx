import type { Href } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, sizes, space } from '@/constants/theme';
import { leaveScreen } from '@/lib/leave-screen';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Names the browser's tab. On iOS, `Head` would offer the page to Handoff instead. */
export function PageTitle({ title }: { title?: string }) {
  if (Platform.OS !== 'web') return null;
  return (
    <Head>
      <title>{title ? `${title} · Tallyshift` : 'Tallyshift'}</title>
    </Head>
  );
}

export function BackLink({ parent }: { parent: Href }) {
  return (
    <Touchable aria-label="Back" onPress={() => leaveScreen(parent)} style={styles.back}>
      <Icon name="chevron-left" size={26} color="accent" />
      <Text variant="strong" color="accent">
        Back
      </Text>
    </Touchable>
  );
}

export interface HeadWords {
  title: string;
  subtitle?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
}

export function ScreenHead({ title, subtitle, actions }: HeadWords) {
  return (
    <View style={styles.head}>
      <PageTitle title={title} />
      <View style={styles.words}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  back: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
  },
  head: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
