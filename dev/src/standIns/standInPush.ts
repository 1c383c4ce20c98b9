import { usePreviewSettings } from '../previewSettings';
import { FakePush } from './FakePush';

declare global {
  interface Window {
    /** For Playwright. */
    standInPush: FakePush;
  }
}

const POLL_INTERVAL_MS = 1000;

export const standInPush = new FakePush(
  { permission: usePreviewSettings.getState().pushPermission },
  ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
);

usePreviewSettings.subscribe(({ pushPermission }, previous) => {
  if (pushPermission !== previous.pushPermission) standInPush.store.setState({ permission: pushPermission });
});
standInPush.store.subscribe(({ permission }, previous) => {
  if (permission !== previous.permission) usePreviewSettings.setState({ pushPermission: permission });
});

setInterval(() => standInPush.deliverDueReminders(Date.now()), POLL_INTERVAL_MS);
window.standInPush = standInPush;
