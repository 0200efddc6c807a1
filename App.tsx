import { ApplicationProvider } from '@ui-kitten/components';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from 'components/ErrorBoundary';
import FatalErrorView, { type FatalErrorKind } from 'components/FatalErrorView';
import OverlayProvider from 'components/overlay/OverlayProvider';
import compiledMapping from 'constants/theme/compiledMapping.json';
import { THEMES } from 'constants/theme/themes';
import { NewerSchemaError } from 'database/openDatabase';
import { RuntimeContext } from 'hooks/useRuntime';
import { i18n } from 'i18n/config';
import RootNavigator from 'navigation/RootNavigator';
import type { AppDependencies } from 'services/dependencies';
import { type AppRuntime, startAppRuntime } from 'stores/appRuntime';

type Props = { dependencies: AppDependencies };
type Launch = { runtime: AppRuntime } | { errorKind: FatalErrorKind };

function AppLauncher({ dependencies }: Props): ReactElement | null {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    try {
      const runtime = startAppRuntime(dependencies);
      setLaunch({ runtime });
      return runtime.dispose;
    } catch (error) {
      setLaunch({ errorKind: error instanceof NewerSchemaError ? 'newerSchema' : 'cannotOpen' });
    } finally {
      dependencies.platform.hideSplashScreen();
    }
  }, [dependencies, retryCount]);

  if (!launch) {
    return null;
  }
  if ('errorKind' in launch) {
    return <FatalErrorView kind={launch.errorKind} onRetry={() => setRetryCount(retryCount + 1)} />;
  }
  return (
    <RuntimeContext value={launch.runtime}>
      <ErrorBoundary>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
    </RuntimeContext>
  );
}

export default function App({ dependencies }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [deviceI18n] = useState(() =>
    i18n.cloneInstance({ lng: dependencies.platform.getDeviceLanguage() }),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={deviceI18n}>
            <ApplicationProvider
              styles={compiledMapping}
              theme={isDark ? THEMES.dark : THEMES.light}
            >
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <AppLauncher dependencies={dependencies} />
            </ApplicationProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
