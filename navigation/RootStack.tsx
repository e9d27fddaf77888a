import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { CameraScreen } from "../screens/Camera/CameraScreen";
import { CaptureDetailScreen } from "../screens/CaptureDetail/CaptureDetailScreen";
import { CompareScreen } from "../screens/Compare/CompareScreen";
import { ExportScreen } from "../screens/Export/ExportScreen";
import { LibraryScreen } from "../screens/Library/LibraryScreen";
import { PresetEditScreen } from "../screens/Presets/PresetEditScreen";
import { ArchivedProjectsScreen } from "../screens/Projects/ArchivedProjectsScreen";
import { ProjectDetailScreen } from "../screens/Projects/ProjectDetailScreen";
import { ProjectEditScreen } from "../screens/Projects/ProjectEditScreen";
import { ProjectsScreen } from "../screens/Projects/ProjectsScreen";
import { DefaultTemplateScreen } from "../screens/Settings/DefaultTemplateScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import type { RootStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For screens with a horizontal drag: iOS 26 otherwise swipes back from anywhere, and takes the drag. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** The first screen is the home screen. Each screen draws its own `ScreenBar`. */
export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* The swipe back would compete with the opacity slider of the After photo. */}
      <Stack.Screen name="Camera" component={CameraScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Compare" component={CompareScreen} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="ProjectEdit" component={ProjectEditScreen} />
      <Stack.Screen name="ArchivedProjects" component={ArchivedProjectsScreen} />
      <Stack.Screen name="PresetEdit" component={PresetEditScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DefaultTemplate" component={DefaultTemplateScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Navigator>
  );
}
