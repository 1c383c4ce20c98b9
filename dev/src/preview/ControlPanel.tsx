import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

import { CameraControls } from './CameraControls';
import { DemoLogins } from './DemoLogins';
import { LastShare } from './LastShare';
import { LocationControls } from './LocationControls';
import { PushControls } from './PushControls';
import { SensorControls } from './SensorControls';
import { SettingChoice } from './SettingChoice';

export function ControlPanel({ height }: { height: number }): ReactElement {
  return (
    <Card className="w-96 shrink" style={{ maxHeight: height }}>
      <ScrollView contentContainerClassName="gap-4 p-5">
        <Text variant="title">Preview controls</Text>
        <CameraControls />
        <SensorControls />
        <SettingChoice
          label="Network"
          settingKey="isOnline"
          options={{ Online: true, 'Airplane mode': false }}
        />
        <LocationControls />
        <SettingChoice label="Text size" settingKey="textScale" options={{ '1×': 1, '1.3×': 1.3 }} />
        <SettingChoice label="Storage" settingKey="isDiskFull" options={{ Free: false, Full: true }} />
        <DemoLogins />
        <PushControls />
        <LastShare />
      </ScrollView>
    </Card>
  );
}
