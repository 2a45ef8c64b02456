import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/layout/CrashBoundary';
import { RestartNotice } from './src/components/layout/RestartNotice';
import { FrameProvider } from './src/context/FrameContext';
import { RuntimeContext, useNotebookState } from './src/context/RuntimeContext';
import { WordsProvider } from './src/context/WordsContext';
import { useLaunch } from './src/hooks/useLaunch';
import { useUpkeep } from './src/hooks/useUpkeep';
import { RootStack } from './src/navigation/RootStack';
import WelcomeScreen from './src/screens/WelcomeScreen';
import type { Services } from './src/state/runtime';

function Screens(): ReactNode {
  useUpkeep();
  const acknowledged = useNotebookState(
    (state) => state.settings.disclaimerAcknowledgedAt !== null,
  );
  return acknowledged ? <RootStack /> : <WelcomeScreen />;
}

export default function App({ services }: { services: Services }): ReactNode {
  const { runtime, retry } = useLaunch(services);
  if (runtime === 'opening') return null;
  if (runtime === 'failed') return <RestartNotice cause="unopened" onRestart={retry} />;
  return (
    <CrashBoundary>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <WordsProvider>
            <FrameProvider>
              <Screens />
            </FrameProvider>
          </WordsProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </CrashBoundary>
  );
}
