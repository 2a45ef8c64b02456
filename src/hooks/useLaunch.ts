import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { openRuntime, type Runtime, type Services } from '../state/runtime';
import { FONT_FILES } from '../theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

type Launch = { runtime: Runtime | 'opening' | 'failed'; retry: () => void };

/** Loads the fonts and the notebook side by side, behind the system's splash. */
export function useLaunch(services: Services): Launch {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [opened, setOpened] = useState<Launch['runtime']>('opening');
  const open = useCallback(() => {
    openRuntime(services).then(setOpened, () => setOpened('failed'));
  }, [services]);
  useEffect(open, [open]);

  const runtime = fontsLoaded || fontError ? opened : 'opening';
  useEffect(() => {
    if (runtime !== 'opening') SplashScreen.hide();
  }, [runtime]);
  return { runtime, retry: open };
}
