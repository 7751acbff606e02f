import { router } from 'expo-router';

/** Goes back, or to the map when a link opened the current screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and shows the tab at `href`. */
export function navigateToTab(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}
