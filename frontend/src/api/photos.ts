import { useMutation, useMutationState, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { PickedPhoto } from '@/services/photoPicker/PhotoPicker';

import { gameKeys } from './gameCache';
import { useApi } from './useApi';

/** A photo of several megabytes needs longer than the default timeout on a mobile network. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface PhotoUpload extends PickedPhoto {
  /** The photo's id on the server. A retry reuses it, so the photo is stored once. */
  id: string;
}

interface PhotoUploads {
  /** The uploads in progress (`error` is null) and the failed ones. */
  uploads: (PhotoUpload & { error: Error | null })[];
  /** Starts `upload`, or restarts it after a failure. */
  startUpload: (upload: PhotoUpload) => void;
  discardUpload: (uploadId: string) => void;
}

/** Uploads live in the mutation cache, so a failed one is still offered after leaving the game. */
export function usePhotoUploads(gameId: string): PhotoUploads {
  const api = useApi();
  const queryClient = useQueryClient();
  const { profile } = useSession();
  // The mutation cache outlives a session, and another account must not see these photos.
  const mutationKey = ['photos', 'upload', profile?.id, gameId];

  const { mutate } = useMutation({
    mutationKey,
    gcTime: queryClient.getDefaultOptions().queries?.gcTime,
    mutationFn: ({ id, file }: PhotoUpload) => {
      const body = new FormData();
      body.append('id', id);
      body.append('gameId', gameId);
      body.append('file', file);
      return api.post('/media', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: gameKeys.detail(gameId) }),
  });

  const uploads = useMutationState({
    filters: {
      mutationKey,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'error',
    },
    select: ({ state }) => ({ ...(state.variables as PhotoUpload), error: state.error }),
  });

  function discardUpload(uploadId: string): void {
    const cache = queryClient.getMutationCache();
    for (const mutation of cache.findAll({ mutationKey, status: 'error' })) {
      if ((mutation.state.variables as PhotoUpload).id === uploadId) cache.remove(mutation);
    }
  }

  function startUpload({ id, uri, file }: PhotoUpload): void {
    discardUpload(id);
    mutate({ id, uri, file });
  }

  return { uploads, startUpload, discardUpload };
}

export function useDeletePhoto(gameId: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (photoId) => api.delete('/media/{photoId}', { path: { photoId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: gameKeys.detail(gameId) }),
  });
}
