import { router } from 'expo-router';

/** Unlike going back, this is safe to call twice, and on a screen that a link opened. */
export function goHome(): void {
  router.dismissTo('/');
}
