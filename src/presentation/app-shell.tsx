import type { AppContext } from '@application/app-context';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DraftGuardProvider } from './capture/draft-guard-provider';
import { IncomingShareHandler } from './capture/incoming-share-handler';
import { CollectionQueryProvider } from './collection-query-provider';
import { ToastHost } from './components/feedback/toast';
import { SheetHost } from './components/sheets/sheet-host';
import { createSheetStore, SheetStoreContext } from './components/sheets/sheet-store';
import { AppReactContext } from './hooks/use-app-context';
import { RootNavigator } from './navigation/root-navigator';
import { ThemedNavigationContainer } from './navigation/themed-navigation-container';
import { PaywallProvider } from './paywall/paywall-provider';
import { ErrorBoundary } from './screens/startup/error-boundary';
import { ThemeProvider } from './theme/theme-provider';

/** Holds all the UI state, so that a retry after an error starts without any of it. */
function AppScreens(): ReactNode {
  const [sheetStore] = useState(createSheetStore);
  const [hasTabBar, setHasTabBar] = useState(true);
  return (
    <CollectionQueryProvider>
      <SheetStoreContext value={sheetStore}>
        <ThemedNavigationContainer onStateChange={(state) => setHasTabBar(state?.index === 0)}>
          <PaywallProvider>
            <DraftGuardProvider>
              <SheetHost>
                <RootNavigator />
                <IncomingShareHandler />
              </SheetHost>
            </DraftGuardProvider>
          </PaywallProvider>
        </ThemedNavigationContainer>
      </SheetStoreContext>
      <ToastHost hasTabBar={hasTabBar} />
    </CollectionQueryProvider>
  );
}

export function AppShell({ context }: { context: AppContext }): ReactNode {
  const appearance = useStore(context.stores.settings, (settings) => settings.appearance);
  return (
    <AppReactContext value={context}>
      <ThemeProvider appearance={appearance}>
        <ErrorBoundary>
          <AppScreens />
        </ErrorBoundary>
      </ThemeProvider>
    </AppReactContext>
  );
}
