import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as ReduxProvider} from 'react-redux';

import {LiveStoreContext} from '../features/api/live/liveStore';
import {OutboxContext} from '../features/outbox/useOutbox';
import {NowProvider} from '../shared/hooks/useNow';
import {type Services, ServicesContext} from '../shared/ports/services';
import {AppFrame} from './AppFrame';
import {AuthGate} from './AuthGate';
import {createRuntime, type Runtime} from './createRuntime';

type AppProps = {services: Services};

export const App = ({services}: AppProps) => {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    createRuntime(services).then(setRuntime);
  }, [services]);
  useEffect(() => runtime?.start(), [runtime]);

  if (!runtime) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={runtime.i18n}>
        <ReduxProvider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <LiveStoreContext value={runtime.liveStore}>
              <OutboxContext value={runtime.outbox}>
                <GestureHandlerRootView>
                  <SafeAreaProvider>
                    <StatusBar barStyle="dark-content" />
                    <NowProvider>
                      <AppFrame>
                        <AuthGate />
                      </AppFrame>
                    </NowProvider>
                  </SafeAreaProvider>
                </GestureHandlerRootView>
              </OutboxContext>
            </LiveStoreContext>
          </QueryClientProvider>
        </ReduxProvider>
      </I18nextProvider>
    </ServicesContext>
  );
};
