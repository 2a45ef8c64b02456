/* eslint-disable @typescript-eslint/no-require-imports -- a screen loads when first opened, not at launch */
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import ListScreen from '../screens/ListScreen';
import { routePaths, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function RootStack(): ReactNode {
  const { notebook, scheduler } = useRuntime();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (!ready) return;
    return scheduler.onOpened((id) => {
      if (notebook.store.getState().properties.has(id)) navigation.navigate('Detail', { id });
      else navigation.navigate('List', undefined, { pop: true });
    });
  }, [ready, navigation, notebook, scheduler]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={routePaths}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen
          name="NewProperty"
          getComponent={() => require('../screens/NewPropertyScreen').default}
        />
        <Stack.Screen
          name="Detail"
          getComponent={() => require('../screens/DetailScreen').default}
        />
        <Stack.Screen name="Edit" getComponent={() => require('../screens/EditScreen').default} />
        {/* iOS 26 would take a slider's drag for a swipe back. */}
        <Stack.Screen
          name="Roi"
          getComponent={() => require('../screens/RoiScreen').default}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Rights"
          getComponent={() => require('../screens/RightsScreen').default}
        />
        <Stack.Screen
          name="Checklist"
          getComponent={() => require('../screens/ChecklistScreen').default}
        />
        <Stack.Screen
          name="Compare"
          getComponent={() => require('../screens/CompareScreen').default}
        />
        <Stack.Screen
          name="Calendar"
          getComponent={() => require('../screens/CalendarScreen').default}
        />
        <Stack.Screen
          name="Settings"
          getComponent={() => require('../screens/SettingsScreen').default}
        />
        <Stack.Screen name="Pro" getComponent={() => require('../screens/ProScreen').default} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
