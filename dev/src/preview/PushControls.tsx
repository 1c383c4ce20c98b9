import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

import { standInPush } from '../standIns/standInPush';
import { SettingChoice } from './SettingChoice';

/** Shows what a phone's notification centre would hold. */
export function PushControls(): ReactElement {
  const { scheduled, delivered } = useStore(standInPush.store);
  return (
    <>
      <SettingChoice
        label="Notifications"
        settingKey="pushPermission"
        options={{ 'Not asked': 'requestable', Allowed: 'granted', Blocked: 'blocked' }}
      />
      {scheduled.length + delivered.length > 0 && (
        <ListCard>
          {delivered.map((alert) => (
            <ListRow
              key={alert.id}
              icon="bell"
              title={alert.title}
              subtitle={alert.body}
              onPress={() => standInPush.openAlert(alert)}
            />
          ))}
          {scheduled.map(({ id, title, fireAtMs }) => (
            <ListRow
              key={`scheduled ${id}`}
              icon="clock"
              title={title}
              subtitle={`Scheduled for ${new Date(fireAtMs).toLocaleString()}`}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
