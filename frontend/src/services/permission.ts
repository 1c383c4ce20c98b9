/** `denied` can be requested again (Android only); `blocked` can only be changed in the system settings. */
export type DevicePermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

/** Converts the permission response of an Expo module. */
export function convertPermission({
  status,
  canAskAgain,
}: {
  status: string;
  canAskAgain: boolean;
}): DevicePermission {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}
