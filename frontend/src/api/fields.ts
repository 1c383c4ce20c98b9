import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import type { Position } from '@/services/location/LocationService';

import { roundPosition } from './roundPosition';
import type { Field, Schemas } from './types';
import { useApi } from './useApi';

const MIN_SEARCH_LENGTH = 2;
const NEARBY_RADIUS_KM = 25;
const NEARBY_FIELD_LIMIT = 50;

const FAVORITES_KEY = ['fields', 'favorites'];

export function useField(fieldId: string | undefined): UseQueryResult<Field> {
  const api = useApi();
  return useQuery({
    queryKey: ['fields', 'detail', fieldId],
    queryFn: fieldId
      ? ({ signal }) => api.get('/fields/{fieldId}', { path: { fieldId }, signal })
      : skipToken,
  });
}

export function useFavoriteFields(): UseQueryResult<Field[]> {
  const api = useApi();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: async ({ signal }) => (await api.get('/me/favorites', { signal })).items,
    enabled: isSignedIn,
    meta: { isPersisted: true },
  });
}

export function useSetFavorite(): UseMutationResult<void, Error, { field: Field; isFavorite: boolean }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ field, isFavorite }) => {
      const path = { fieldId: field.id };
      return isFavorite
        ? api.put('/me/favorites/{fieldId}', { path })
        : api.delete('/me/favorites/{fieldId}', { path });
    },
    onSuccess: (_result, { field, isFavorite }) => {
      queryClient.setQueryData<Field[]>(FAVORITES_KEY, (favorites = []) => {
        const otherFavorites = favorites.filter(({ id }) => id !== field.id);
        return isFavorite ? [field, ...otherFavorites] : otherFavorites;
      });
      void queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
    },
  });
}

export function useNearbyFields(position: Position | null): UseQueryResult<Field[]> {
  const api = useApi();
  const query = position && {
    ...roundPosition(position),
    radius: NEARBY_RADIUS_KM,
    limit: NEARBY_FIELD_LIMIT,
  };
  return useQuery({
    queryKey: ['fields', 'nearby', query],
    queryFn: query ? async ({ signal }) => (await api.get('/fields', { query, signal })).items : skipToken,
    placeholderData: keepPreviousData,
  });
}

function buildSearchQuery(
  text: string,
  position: Position | null,
): ({ q: string } & Partial<Position>) | null {
  const q = text.trim();
  return q.length < MIN_SEARCH_LENGTH ? null : { q, ...(position && roundPosition(position)) };
}

export function useAddressMatches(
  text: string,
  position: Position | null,
): UseQueryResult<Schemas['AddressMatches']> {
  const api = useApi();
  const query = buildSearchQuery(text, position);
  return useQuery({
    queryKey: ['fields', 'addresses', query],
    queryFn: query ? ({ signal }) => api.get('/addresses', { query, signal }) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

/** The existing field within 50 m of `position`, or null. */
export function useDuplicateField(position: Position | null): UseQueryResult<Field | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['fields', 'duplicate', position],
    queryFn: position
      ? async ({ signal }) => (await api.get('/fields/duplicate', { query: position, signal })).field
      : skipToken,
  });
}

export function useCreateField(): UseMutationResult<Field, Error, Schemas['CreateFieldRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post('/fields', { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['fields', 'nearby'] }),
  });
}

export function useTownSearch(
  text: string,
  position: Position | null = null,
): UseQueryResult<Schemas['Town'][]> {
  const api = useApi();
  const query = buildSearchQuery(text, position);
  return useQuery({
    queryKey: ['towns', 'search', query],
    queryFn: query ? async ({ signal }) => (await api.get('/towns', { query, signal })).items : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

export function useNearestTown(position: Position | null): UseQueryResult<Schemas['Town'] | null> {
  const api = useApi();
  const query = position && roundPosition(position);
  return useQuery({
    queryKey: ['towns', 'nearest', query],
    queryFn: query
      ? async ({ signal }) => (await api.get('/towns/nearest', { query, signal })).town
      : skipToken,
    placeholderData: keepPreviousData,
    meta: { isPersisted: true },
  });
}
