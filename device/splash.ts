import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// Left alone it goes at the first empty frame, while the fonts and the stored leagues still load.
void preventAutoHideAsync();

export function hideSplash(): void {
  hide();
}
