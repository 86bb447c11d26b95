import type { AppContext } from '@application/app-context';
import { runStartupMaintenance } from '@application/run-startup-maintenance';
import type { DeviceServices } from '@domain/device/device-services';
import type { DatabaseFailure } from '@domain/failure';
import type { Result } from '@domain/result';
import { AppShell } from '@presentation/app-shell';
import { DatabaseFailureScreen } from '@presentation/screens/startup/database-failure-screen';
import { ThemeProvider } from '@presentation/theme/theme-provider';
import { FONT_SOURCES } from '@presentation/theme/typography';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppContext } from './create-app-context';

type StartupResult = Result<AppContext, DatabaseFailure>;

void SplashScreen.preventAutoHideAsync();

async function startApp(services: DeviceServices): Promise<StartupResult> {
  const result = await createAppContext(services);
  if (result.status === 'ok') void runStartupMaintenance(result.value);
  return result;
}

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<StartupResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => void startApp(services).then(setStartup), [services, attemptCount]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'ok' ? (
            <AppShell context={startup.value} />
          ) : (
            <ThemeProvider appearance="system">
              <DatabaseFailureScreen
                failure={startup.failure}
                onRetry={() => setAttemptCount(attemptCount + 1)}
              />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
