import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { openRuntime, type Runtime, type Services } from '../state/runtime';
import { FONT_FILES } from '../theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

// Started on import, so that the files arrive while the rest of the app loads.
const fonts = loadAsync(FONT_FILES);

type Launch = { runtime: Runtime | 'opening' | 'failed'; retry: () => void };

/** Opens the notebook behind the system's splash. A font that fails does not keep it shut. */
export function useLaunch(services: Services): Launch {
  const [runtime, setRuntime] = useState<Launch['runtime']>('opening');
  const open = useCallback(() => {
    void Promise.allSettled([openRuntime(services), fonts]).then(([opened]) =>
      setRuntime(opened.status === 'fulfilled' ? opened.value : 'failed'),
    );
  }, [services]);
  useEffect(open, [open]);
  useEffect(() => {
    if (runtime !== 'opening') SplashScreen.hide();
  }, [runtime]);
  return { runtime, retry: open };
}
