import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { Trouble } from './src/components/app/Trouble';
import { BoardContext } from './src/context/BoardContext';
import { useWording } from './src/context/preferences';
import { useLaunch } from './src/launch';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restartApp, showApp } from './src/platform/shell';
import { PaletteProvider } from './src/theme/themed';

export function App(): ReactElement {
  const { board, trouble } = useLaunch();
  const language = useWording((wording) => wording.language);

  useEffect(() => {
    if (board || trouble) showApp(language);
  }, [board, trouble, language]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteProvider>
        <StatusBar style="auto" />
        <ErrorBoundary>
          {trouble && <Trouble kind={trouble} onRetry={trouble === 'cannotOpen' ? restartApp : undefined} />}
          {board && (
            <BoardContext value={board}>
              <RootNavigator />
            </BoardContext>
          )}
        </ErrorBoundary>
      </PaletteProvider>
    </SafeAreaProvider>
  );
}
