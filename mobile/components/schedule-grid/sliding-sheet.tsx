import Slider, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grabber, SheetHead, type SheetState } from '@/components/ui';
import { OnCardContext } from '@/components/ui/surface';
import { radius, sizes, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface Props extends SheetState {
  title: string;
  children: ReactNode;
}

/** A sheet that a thumb can flick away. */
export function SlidingSheet({ open, children, ...head }: Props) {
  const { card, scrim } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, useWindowDimensions().width - sizes.column.regular) / 2;
  // The backdrop shows its focus only once Tab has come back round to it.
  const [focusMoved, setFocusMoved] = useState(false);
  // The modal covers the tab bar, keeps the focus inside, and closes on Back or Escape.
  return (
    <Modal
      visible={open}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={head.title}
      onRequestClose={head.onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <GestureHandlerRootView style={styles.fill}>
        {/* First, so that it takes the focus. Focusing the sheet while it slides in would scroll it. */}
        <Pressable
          role="button"
          aria-label="Dismiss"
          tabIndex={-1}
          onPress={head.onClose}
          onBlur={() => setFocusMoved(true)}
          style={[styles.scrim, !focusMoved && styles.ringless, { backgroundColor: scrim }]}
        />
        <Slider
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={top + space.xxl}
          onClose={head.onClose}
          handleComponent={Grabber}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: card, marginHorizontal }]}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingLeft: left, paddingRight: right }}>
            <SheetHead {...head} />
            <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
              <OnCardContext value>{children}</OnCardContext>
            </View>
          </BottomSheetScrollView>
        </Slider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, outlineOffset: -4 },
  ringless: { outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  content: { gap: space.md, paddingHorizontal: space.xl },
});
