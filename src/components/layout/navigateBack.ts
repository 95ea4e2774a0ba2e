import { router, type Href } from 'expo-router';

/** Goes to `fallback` when there is no previous screen, as after a deep link. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
