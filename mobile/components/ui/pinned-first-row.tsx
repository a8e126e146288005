/** Props that keep a list's first row in view. */
export const pinnedFirstRow = { stickyHeaderIndices: [0] };
