import { createContext, createRef, use } from 'react';

/** Leaves the current tab by `go`, now or after a question. */
export type TabExit = (go: () => void) => void;

/** A tab that can hold unsaved work puts its own way out here. */
export const TabExitContext = createContext(createRef<TabExit>());

export function useTabExit(): TabExit {
  const own = use(TabExitContext);
  return (go) => (own.current ? own.current(go) : go());
}
