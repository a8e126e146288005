// What a phone's native code would do, where jest-expo's own stand-ins do nothing.

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock('expo-crypto', () => {
  const { randomBytes, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    getRandomBytes: (count: number) => Uint8Array.from(randomBytes(count)),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(844),
    measureFirstChildLayout: measuring(844),
    measureItemLayout: measuring(60),
  };
});

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => undefined) };
  return { useAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => undefined) };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Only that sheet animates with Reanimated, whose own mock loads all 300 of its files.
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
