import { View, type ViewProps, type ViewStyle } from 'react-native';

const pinned: ViewStyle = { position: 'sticky', top: 0, zIndex: 1 };

const Cell = ({ index, style, ...cell }: ViewProps & { index: number }) => (
  <View {...cell} style={[style, index === 0 && pinned]} />
);

/** The browser does the pinning, since the list's own asks for native animation and logs a warning. */
export const pinnedFirstRow = { CellRendererComponent: Cell };
