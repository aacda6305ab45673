import { bestEffort } from '@puzzle-book/engine/library/host';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { library } from './library';
import { FACE_ASSETS } from './platform/faceAssets';
import { removePickedCopies } from './platform/uris';
import { linking } from './platform/window';
import type { Routes } from './routes';
import { NewBookScreen } from './screens/book/NewBookScreen';
import { EditorScreen } from './screens/editor/EditorScreen';
import { ExportScreen } from './screens/export/ExportScreen';
import { HomeScreen } from './screens/home/HomeScreen';
import { PageSetupScreen } from './screens/pageSetup/PageSetupScreen';
import { ToolPickerScreen } from './screens/picker/ToolPickerScreen';
import { NoteScreen } from './screens/research/NoteScreen';
import { ResearchScreen } from './screens/research/ResearchScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';
import { SafetyNet } from './ui/SafetyNet';
import { FONT, usePalette } from './ui/theme';

const Stack = createNativeStackNavigator<Routes>();

const UI_FONTS = { [FONT.regular]: FACE_ASSETS[FONT.regular], [FONT.strong]: FACE_ASSETS[FONT.strong] };

export function App() {
  const [fontsLoaded, fontFault] = useFonts(UI_FONTS);
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = usePalette();
  useEffect(() => {
    void library.sweep();
    void bestEffort(removePickedCopies());
  }, []);
  if (!fontsLoaded && !fontFault) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <NavigationContainer
        linking={linking}
        theme={{ ...base, colors: { ...base.colors, background } }}
        documentTitle={{ formatter: () => 'Puzzle Book Creator' }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children, navigation }) => (
            <SafetyNet onLeave={() => navigation.popToTop()}>{children}</SafetyNet>
          )}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="ToolPicker" component={ToolPickerScreen} />
          <Stack.Screen name="NewBook" component={NewBookScreen} />
          <Stack.Screen name="Research" component={ResearchScreen} />
          <Stack.Screen name="Note" component={NoteScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
          <Stack.Group
            screenOptions={{
              presentation: 'transparentModal',
              animation: 'fade',
              contentStyle: { backgroundColor: 'transparent' },
            }}
          >
            <Stack.Screen name="PageSetup" component={PageSetupScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>
  );
}
