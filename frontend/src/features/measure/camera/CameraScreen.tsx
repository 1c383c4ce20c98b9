import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MatchContext } from '../routeParams';
import { useDetector } from '../useDetector';
import { CameraFallback } from './CameraFallback';
import { LiveCamera } from './LiveCamera';
import { useCameraPermission } from './useCameraPermission';

/** The Measure tab. */
export function CameraScreen(): ReactElement {
  return <CameraFlow />;
}

/** The camera opened from a match, whose result can become an end of that match. */
export function MatchCameraScreen({
  route,
}: StaticScreenProps<{ matchContext: MatchContext }>): ReactElement {
  return <CameraFlow matchContext={route.params.matchContext} />;
}

function CameraFlow({ matchContext }: { matchContext?: MatchContext }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission(isFocused);
  const [isUnavailable, setIsUnavailable] = useState(false);
  // Another app may have released the camera by the next visit.
  if (isUnavailable && !isFocused) setIsUnavailable(false);
  const isInMatch = matchContext !== undefined;

  // The models load while the player aims. If that fails, the result screen tries again and reports it.
  const detector = useDetector();
  useEffect(() => {
    if (permission !== 'granted') return;
    detector.loadModels().catch((error: unknown) => console.warn('loadModels failed during warm-up', error));
  }, [detector, permission]);

  if (permission === null) return <View className="flex-1 bg-background" />;
  if (permission !== 'granted' || isUnavailable) {
    return (
      <CameraFallback
        reason={permission === 'granted' ? 'unavailable' : permission}
        isInMatch={isInMatch}
        onRequestPermission={requestPermission}
        onRetry={() => setIsUnavailable(false)}
      />
    );
  }
  return (
    <LiveCamera
      isInMatch={isInMatch}
      onCaptured={(capture) => navigation.navigate('MeasureResult', { capture, matchContext })}
      onUnavailable={() => setIsUnavailable(true)}
    />
  );
}
