import { act, waitFor } from '@testing-library/react-native';

import { useSession } from '@/context/SessionContext';
import { createProfile } from '@test/factories';
import { renderWithProviders } from '@test/renderWithProviders';

import { usePhotoUploads } from './photos';

const profile = createProfile({ id: 'profile-1' });

it.each([
  { nextProfileId: 'profile-1', expectedCount: 1 },
  { nextProfileId: 'profile-2', expectedCount: 0 },
])('offers $expectedCount failed upload to $nextProfileId', async ({ nextProfileId, expectedCount }) => {
  const result = {};
  function Consumer() {
    Object.assign(result, useSession(), usePhotoUploads('game-1'));
    return null;
  }
  const { rerender } = renderWithProviders(<Consumer />, {}, { profile, isOnline: false });
  act(() => result.startUpload({ id: 'photo-1', uri: 'file:///photo.jpg', file: new Blob() }));
  await waitFor(() => expect(result.uploads[0]?.error).toBeTruthy());

  await act(() => result.startSession({ token: 'token-2', profile: { ...profile, id: nextProfileId } }));
  rerender(<Consumer key="reopened" />);

  expect(result.uploads).toHaveLength(expectedCount);
});
