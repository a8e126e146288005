import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { usePullDown } from '@/hooks/use-pull-down';
import { useWideWindow } from '@/hooks/use-wide-window';
import { GlyphButton } from './button';
import { FormContext, NO_FORM } from './form';
import { Grabber } from './grabber';
import { Scrim } from './scrim';
import { OnCardContext } from './surface';
import { Text } from './text';

export interface SheetState {
  open: boolean;
  onClose: () => void;
}

interface Props extends SheetState {
  title: string;
  /** Takes the full height and leaves scrolling to its child, as a long list needs. */
  tall?: boolean;
  children: ReactNode;
}

export function SheetHead({ title, onClose }: Pick<Props, 'title' | 'onClose'>) {
  return (
    <View style={styles.head}>
      <Text
        role="heading"
        aria-level={2}
        variant="sheetTitle"
        numberOfLines={3}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <GlyphButton icon="close" label="Close" color="muted" onPress={onClose} />
    </View>
  );
}

/** Lies at the bottom of a phone's screen, and in the middle of a wide window. */
export function Sheet({ open, onClose, title, tall, children }: Props) {
  const { card, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  const { drop, handlers } = usePullDown(onClose);
  return (
    <Modal
      visible={open}
      onRequestClose={onClose}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          wide && styles.centre,
          { backgroundColor: scrim, paddingTop: insets.top + space.xxl },
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { transform: [{ translateY: drop }] },
            tall && styles.tall,
            wide && styles.dialog,
            { backgroundColor: card, paddingBottom: insets.bottom },
          ]}
        >
          <View style={wide ? styles.dialogHead : styles.grip} {...(!wide && handlers)}>
            {!wide && <Grabber />}
            <SheetHead title={title} onClose={onClose} />
          </View>
          <OnCardContext value>
            <FormContext value={NO_FORM}>
              {tall ? (
                <View style={[styles.content, styles.list]}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
            </FormContext>
          </OnCardContext>
        </Animated.View>
        <Scrim onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centre: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.column.regular,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: 640 },
  dialog: { maxWidth: sizes.column.narrow, borderRadius: radius.sheet, marginBottom: space.xxl },
  dialogHead: { paddingTop: space.md },
  grip: { touchAction: 'none', userSelect: 'none' },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.md, padding: space.xl, paddingTop: space.xs },
  list: { flex: 1, paddingBottom: 0 },
});
