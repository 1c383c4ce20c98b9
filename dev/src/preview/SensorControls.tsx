import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

import { usePreviewSettings } from '../previewSettings';
import type { Tilt } from '../simulatedMotion';
import { SettingChoice } from './SettingChoice';

const FLAT_TILT: Tilt = { degrees: 0, highSideDegrees: 0 };
const SLIDERS = [
  { key: 'degrees', label: 'Angle', max: 30, step: 0.1 },
  { key: 'highSideDegrees', label: 'High side', max: 360, step: 5 },
] as const;
const TURN_DURATION_MS = 500;

/** Picks the phone up and lays it down turned by 180°, as the calibration's second step asks. */
function turnPhone(tilt: Tilt): void {
  const { tremor } = usePreviewSettings.getState();
  usePreviewSettings.setState({
    tremor: 'shaking',
    tilt: { ...tilt, highSideDegrees: (tilt.highSideDegrees + 180) % 360 },
  });
  setTimeout(
    () => usePreviewSettings.setState({ tremor: tremor === 'hand' ? 'hand' : 'none' }),
    TURN_DURATION_MS,
  );
}

export function SensorControls(): ReactElement {
  const tilt = usePreviewSettings((settings) => settings.tilt);
  return (
    <>
      <SettingChoice
        label="Tilt"
        settingKey="tilt"
        options={{
          'As in the photo': null,
          Flat: FLAT_TILT,
          Upright: { degrees: 85, highSideDegrees: 0 },
          'Screen down': { degrees: 180, highSideDegrees: 0 },
        }}
      />
      {SLIDERS.map(({ key, label, max, step }) => (
        <View key={key} className="flex-row items-center gap-2">
          <Text variant="captionStrong" className="w-28">
            {tilt ? `${label} ${tilt[key]}°` : label}
          </Text>
          <input
            type="range"
            aria-label={label}
            max={max}
            step={step}
            value={tilt?.[key] ?? 0}
            style={{ flex: 1 }}
            onChange={({ target }) =>
              usePreviewSettings.setState({ tilt: { ...FLAT_TILT, ...tilt, [key]: target.valueAsNumber } })
            }
          />
        </View>
      ))}
      {tilt && (
        <>
          <Chip icon="rotate-cw" label="Turn 180° (calibration)" onPress={() => turnPhone(tilt)} />
          <Text variant="caption" color="textMuted">
            This tilt is not the photo’s pose, so a capture gives an approximate result.
          </Text>
        </>
      )}
      <SettingChoice
        label="Tremor"
        settingKey="tremor"
        options={{ None: 'none', Hand: 'hand', Shaking: 'shaking' }}
      />
      <SettingChoice
        label="Tilt sensor"
        settingKey="sensorRateHz"
        options={{ '60 Hz': 60, '5 Hz': 5, None: 0 }}
      />
      <SettingChoice
        label="Sensor offset"
        settingKey="sensorOffsetG"
        options={{ None: 0, '2°': 0.035, '6°': 0.105 }}
      />
    </>
  );
}
