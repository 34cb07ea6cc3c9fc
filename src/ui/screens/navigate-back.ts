import { router, type Href } from 'expo-router';

/** Replaces the screen with `fallbackHref` when it is the only one, as after a deep link. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}
