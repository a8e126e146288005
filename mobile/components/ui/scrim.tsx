import { Platform, Pressable, StyleSheet } from 'react-native';

/** Closes a sheet when pressed. In a browser a `Pressable` would take the keyboard's focus, unseen. */
export const Scrim = ({ onPress }: { onPress: () => void }) =>
  Platform.OS === 'web' ? (
    <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />
  ) : (
    <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
  );
