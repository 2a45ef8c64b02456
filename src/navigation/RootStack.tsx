import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import CalendarScreen from '../screens/CalendarScreen';
import ChecklistScreen from '../screens/ChecklistScreen';
import CompareScreen from '../screens/CompareScreen';
import DetailScreen from '../screens/DetailScreen';
import EditScreen from '../screens/EditScreen';
import ListScreen from '../screens/ListScreen';
import NewPropertyScreen from '../screens/NewPropertyScreen';
import ProScreen from '../screens/ProScreen';
import RightsScreen from '../screens/RightsScreen';
import RoiScreen from '../screens/RoiScreen';
import SettingsScreen from '../screens/SettingsScreen';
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
        <Stack.Screen name="NewProperty" component={NewPropertyScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Edit" component={EditScreen} />
        {/* iOS 26 would take a slider's drag for a swipe back. */}
        <Stack.Screen
          name="Roi"
          component={RoiScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Rights" component={RightsScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
