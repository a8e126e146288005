import type { Href } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTextScale } from '@/hooks/use-text-scale';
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
  /** Names the browser's tab, where the title alone would not tell the page from others. */
  pageTitle?: string;
  subtitle?: string;
  /** Buttons at the right of the title. On an inner screen they are quiet ones, beside Back. */
  actions?: ReactNode;
}

export function ScreenHead({ title, pageTitle = title, subtitle, actions }: HeadWords) {
  // Beside the buttons, a large title would break in the middle of a word.
  const wraps = useTextScale() > 1;
  return (
    <View style={[styles.head, wraps && styles.wrapping]}>
      <PageTitle title={pageTitle} />
      <View style={wraps ? styles.wholeWords : styles.words}>
        <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" color="muted" numberOfLines={actions ? 1 : undefined}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.head}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1 },
  wholeWords: { flexGrow: 1, flexShrink: 1 },
});
