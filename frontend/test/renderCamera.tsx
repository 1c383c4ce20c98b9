import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { navigationRef } from '@/context/navigationRef';
import { CameraScreen, MatchCameraScreen } from '@/features/measure/camera/CameraScreen';
import { CalibrationScreen } from '@/features/spirit-level/calibration/CalibrationScreen';

import { createFakeAccelerometer } from './fakeAccelerometer';
import { createFakeCamera } from './fakeCamera';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Renders the camera and calibration screens in a stack whose other screens are empty. Needs fake timers. */
export async function renderCamera(camera = createFakeCamera()) {
  const appStateListeners = new Set<(state: string) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const accelerometer = createFakeAccelerometer();
  const modelRuntime = { loadModel: jest.fn(async () => ({})) };
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="MatchCamera" component={MatchCameraScreen} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
      <Stack.Screen name="MeasureResult" component={EmptyScreen} />
      <Stack.Screen name="SavedMeasurements" component={EmptyScreen} />
    </Stack.Navigator>,
    { accelerometer, camera, modelRuntime },
  );
  await act(async () => undefined);

  return {
    camera,
    accelerometer,
    modelRuntime,
    getRoute: () => navigationRef.getCurrentRoute(),
    navigate: (name: string, params?: object) => act(async () => navigationRef.navigate(name, params)),
    goBack: () => act(async () => navigationRef.goBack()),
    setAppState: (state: string) =>
      act(async () => {
        AppState.currentState = state;
        [...appStateListeners].forEach((listener) => listener(state));
      }),
  };
}
