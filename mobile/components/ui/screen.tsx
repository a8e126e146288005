import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { BackLink, ScreenHead, type HeadWords } from './screen-head';

export interface ScreenOptions extends Partial<HeadWords> {
  /** Shows Back. It leads here when a link or a reload left nothing to go back to. */
  back?: Href;
  width?: keyof typeof sizes.column;
  /** False when a child scrolls by itself, as a `CardList` does. */
  scroll?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats at the bottom right. */
  floating?: ReactNode;
  edges?: readonly Edge[];
  children?: ReactNode;
}

/** The frame of a screen: safe areas, head, scrolling, the keyboard, and a readable width. */
export function Screen({
  title,
  actions,
  back,
  width = 'regular',
  scroll = true,
  footer,
  floating,
  edges,
  children,
  ...head
}: ScreenOptions) {
  const { page, line } = usePalette();
  const column = [styles.column, { maxWidth: sizes.column[width] }];
  const body = [column, styles.body, !back && styles.top];
  const content = (
    <>
      {title ? <ScreenHead title={title} actions={back ? undefined : actions} {...head} /> : null}
      {children}
    </>
  );
  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: page }]}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        {back && (
          <View style={[column, styles.back]}>
            <BackLink parent={back} />
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[body, floating ? styles.underFloating : styles.bottom]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[body, styles.fill]}>{content}</View>
        )}
        {floating && (
          <View style={column}>
            <View style={styles.floating}>{floating}</View>
          </View>
        )}
        {footer && (
          <View style={[styles.rule, { borderColor: line }]}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  body: { flexGrow: 1, gap: space.lg },
  top: { paddingTop: space.lg },
  back: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.xs },
  actions: { marginRight: -space.md },
  bottom: { paddingBottom: space.xxl },
  underFloating: { paddingBottom: sizes.addButton + space.xxxl },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg },
  footer: { gap: space.sm, paddingVertical: space.md },
  rule: { borderTopWidth: StyleSheet.hairlineWidth },
});
