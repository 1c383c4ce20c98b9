import { useIsFocused } from '@react-navigation/native';
import union from 'lodash/union';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useMarkNotificationsRead } from '@/api/inbox';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { ListCard } from '@/components/ListCard';

import { NotificationRow } from './NotificationRow';

/** Marks the notifications as read, and keeps the new ones highlighted until the screen closes. */
export function NotificationList({
  notifications,
}: {
  notifications: Schemas['Notification'][];
}): ReactElement {
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const unreadIds = useMemo(
    () => notifications.filter(({ isRead }) => !isRead).map(({ id }) => id),
    [notifications],
  );
  const [newIds, setNewIds] = useState(unreadIds);
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds(union(newIds, unreadIds));

  useEffect(() => {
    if (isFocused && !isOffline && unreadIds.length > 0) markRead(unreadIds);
  }, [isFocused, isOffline, unreadIds, markRead]);

  return (
    <ListCard>
      {notifications.map((notification) => (
        <NotificationRow
          key={notification.id}
          notification={notification}
          isNew={newIds.includes(notification.id)}
        />
      ))}
    </ListCard>
  );
}
