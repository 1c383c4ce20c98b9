import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import { DEMO_POSITIONS, moveNorth } from '../demoPositions';
import { usePreviewSettings } from '../previewSettings';
import { SettingChoice } from './SettingChoice';

export function LocationControls(): ReactElement {
  const position = usePreviewSettings((settings) => settings.position);
  return (
    <>
      <SettingChoice
        label="Location permission"
        settingKey="locationPermission"
        options={{ Granted: 'granted', 'Not asked': 'undetermined', Refused: 'blocked' }}
      />
      <SettingChoice
        label="Position"
        settingKey="position"
        options={{ ...DEMO_POSITIONS, 'GPS off': null }}
      />
      <Button
        label="Move 1 km north"
        icon="footprints"
        variant="secondary"
        size="small"
        isDisabled={!position}
        onPress={() => usePreviewSettings.setState({ position: position && moveNorth(position, 1) })}
      />
    </>
  );
}
