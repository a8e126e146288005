import { useState } from 'react';
import { Animated, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { sizes } from '@/constants/theme';
import { ROW_HEIGHT } from '@/lib/schedule/grid-layout';
import type { FrameParts } from './frame-parts';

export const useLeastDayWidth = (): number => sizes.target;

/** The names scroll up and down with the cells, and the head and the foot follow them sideways. */
export function GridFrame(parts: FrameParts) {
  const { head, body, foot, bodySize, nameWidth, dayWidth, startColumn } = parts;
  const [start] = useState({ x: startColumn * dayWidth, y: 0 });
  const [across] = useState(() => new Animated.Value(start.x));

  const following = ({ side, days }: FrameParts['head']) => (
    <View style={styles.band}>
      <View style={{ width: nameWidth }}>{side}</View>
      <View style={styles.window}>
        <Animated.View
          style={{
            width: bodySize.width,
            transform: [{ translateX: Animated.multiply(across, -1) }],
          }}
        >
          {days}
        </Animated.View>
      </View>
    </View>
  );

  return (
    <>
      {following(head)}
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.band}
        onScroll={({ nativeEvent }) =>
          parts.onTopRow(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT))
        }
      >
        <View style={{ width: nameWidth }}>{body.side}</View>
        <Animated.ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentOffset={start}
          onScroll={Animated.event<NativeScrollEvent>(
            [{ nativeEvent: { contentOffset: { x: across } } }],
            {
              useNativeDriver: true,
              listener: ({ nativeEvent }) =>
                parts.onLeftColumn(Math.floor(nativeEvent.contentOffset.x / dayWidth)),
            },
          )}
        >
          <View style={bodySize}>{body.days}</View>
        </Animated.ScrollView>
      </ScrollView>
      {following(foot)}
    </>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row' },
  window: { flex: 1, overflow: 'hidden' },
});
