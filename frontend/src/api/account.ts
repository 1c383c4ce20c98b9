import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from './types';
import { useApi } from './useApi';

type SessionMutation<Request> = UseMutationResult<Schemas['Session'], Error, Request>;

export function useLogIn(): SessionMutation<Schemas['LoginRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/login', { body }) });
}

export function useRegister(): SessionMutation<Schemas['RegisterRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/register', { body }) });
}

export function useRequestEmailCode(): UseMutationResult<void, Error, Schemas['EmailCodeRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/code', { body }) });
}

export function useResetPassword(): SessionMutation<Schemas['PasswordResetRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/reset', { body }) });
}
