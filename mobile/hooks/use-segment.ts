import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** Which of a tab's views is on show. The address keeps it, so that a reload or a link opens the same. */
export function useSegment<Value extends string>(
  views: readonly [{ value: Value }, ...{ value: Value }[]],
) {
  const asked = useLocalSearchParams().view;
  const [view, setView] = useState((views.find(({ value }) => value === asked) ?? views[0]).value);
  function show(next: Value) {
    setView(next);
    router.setParams({ view: next });
  }
  return [view, show] as const;
}
