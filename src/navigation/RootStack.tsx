// The app's one navigator. It is mounted only while a journal is open.
import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import React, { useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useJournal } from '../hooks/runtime';
import { CabinetFormScreen } from '../screens/CabinetFormScreen';
import { CabinetsScreen } from '../screens/CabinetsScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShelfScreen } from '../screens/ShelfScreen';
import { UnopenedScreen } from '../screens/UnopenedScreen';
import type { Routes } from '../types/routes';
import { useLinks } from './useLinks';

const Stack = createStackNavigator<Routes>();

const EVERY_SCREEN: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // Otherwise iOS takes a covered tab out of the layout, and its list loses its place. A browser only hides it.
  detachPreviousScreen: Platform.OS === 'web',
};
const STILL: StackNavigationOptions = {
  ...EVERY_SCREEN,
  animation: 'none',
  gestureEnabled: true,
};
const TAB: StackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

export const RootStack: React.FC = () => {
  const closed = useJournal(({ journal: { phase } }) =>
    phase === 'opening' || phase === 'unreadable' || phase === 'newer'
      ? phase
      : undefined,
  );
  const still = useReducedMotion();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  useLinks(navigation, ready && !closed);

  if (closed)
    return closed === 'opening' ? null : <UnopenedScreen reason={closed} />;
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        detachInactiveScreens={false}
        screenOptions={still ? STILL : EVERY_SCREEN}
      >
        <Stack.Group screenOptions={TAB}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Cabinets" component={CabinetsScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="CabinetForm" component={CabinetFormScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
