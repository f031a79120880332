// Providers and start-up.
import React, { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Announcements } from './src/components/common/Announcements';
import { CrashGuard } from './src/components/common/CrashGuard';
import { hue } from './src/constants/tokens';
import { RuntimeContext } from './src/hooks/runtime';
import { RootStack } from './src/navigation/RootStack';
import type { JournalApp } from './src/store/create';
import { launch } from './src/store/launch';

export const App: React.FC<JournalApp> = ({ store, runtime }) => {
  useEffect(() => store.dispatch(launch), [store]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <RuntimeContext value={runtime}>
              <CrashGuard>
                <RootStack />
              </CrashGuard>
              <Announcements />
            </RuntimeContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: hue.page },
});
