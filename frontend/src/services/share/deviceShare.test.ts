import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { entries, resetFileSystem } from '@test/fakeFileSystem';

import { deviceShare } from './deviceShare';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

it.each([
  { outcome: 'iOS dismissal', action: 'dismissedAction' },
  { outcome: 'Android, which always reports a share', action: 'sharedAction' },
])('shares a link inside the message and resolves on $outcome', async ({ action }) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });

  await deviceShare.shareLink({ message: 'Join us: https://example.org/invite/1' });

  expect(share).toHaveBeenLastCalledWith({ message: 'Join us: https://example.org/invite/1' });
});

it('shares an image as a local file, typed for both platforms', async () => {
  const jpegBytes = Uint8Array.of(255, 216);

  await deviceShare.shareImage({ jpegBytes });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(entries.get(uri)).toBe(jpegBytes);
  expect(options).toEqual({ mimeType: 'image/jpeg', UTI: 'public.jpeg' });
});
