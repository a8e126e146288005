import { router, type Href } from 'expo-router';

/** Goes back, or to `parent` when a link or a reload left nothing to go back to. */
export function leaveScreen(parent: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
