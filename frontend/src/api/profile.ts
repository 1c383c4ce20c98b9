import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';

import { PROFILE_QUERY_KEY } from './connection';
import type { Schemas } from './types';
import { useApi } from './useApi';

type ProfileMutation<Changes> = UseMutationResult<Schemas['Profile'], Error, Changes>;

/** Refreshes the session's profile. Screens read the profile from `useSession`. */
export function useProfileRefresh(): UseQueryResult<Schemas['Profile']> {
  const api = useApi();
  const { isSignedIn, setProfile } = useSession();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    enabled: isSignedIn,
    queryFn: async ({ signal }) => {
      const profile = await api.get('/me', { signal });
      await setProfile(profile);
      return profile;
    },
  });
}

function useProfileMutation<Changes>(
  mutationFn: (changes: Changes) => Promise<Schemas['Profile']>,
): ProfileMutation<Changes> {
  const queryClient = useQueryClient();
  const { setProfile } = useSession();
  return useMutation({
    // Each response holds the whole profile, so the updates run one at a time.
    scope: { id: 'profile' },
    mutationFn,
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      await setProfile(profile);
    },
  });
}

export function useUpdateProfile(): ProfileMutation<Schemas['UpdateProfileRequest']> {
  const api = useApi();
  return useProfileMutation((body) => api.patch('/me', { body }));
}

export function useUpdateNotificationPreferences(): ProfileMutation<
  Schemas['UpdateNotificationPreferencesRequest']
> {
  const api = useApi();
  return useProfileMutation((body) => api.patch('/me/notification-preferences', { body }));
}
