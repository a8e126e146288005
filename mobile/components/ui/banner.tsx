import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-palette';
import { Notice } from './notice';

/** A few words that float over the screen for a moment. An open sheet would cover them. */
export function showBanner(message: string, tone: 'success' | 'danger' | 'neutral' = 'success') {
  showMessage({
    message,
    type: tone === 'neutral' ? 'default' : tone,
    duration: tone === 'danger' ? 5000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Banner({ message: { message, type } }: MessageComponentProps) {
  return (
    <SchemeContext value="dark">
      <View style={styles.banner}>
        <Notice tone={type === 'success' || type === 'danger' ? type : 'neutral'} title={message} />
      </View>
    </SchemeContext>
  );
}

/** Presses pass through it, so that a banner never blocks the head beneath. */
export function BannerHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.host, { top }]}>
      <FlashMessage position="top" animated={false} MessageComponent={Banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  banner: {
    maxWidth: sizes.column.narrow,
    alignSelf: 'center',
    padding: space.xs,
    pointerEvents: 'none',
  },
});
