import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { USER_QUERY_KEY } from './useAccount';
import { useAppSelector } from './useStore';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Schemas } from '../types/models';
import type { SignInValues } from '../utils/signIn';

export function useRequestCode(): UseMutationResult<void, Error, SignInValues> {
  const { publicApi } = useRuntime();
  const locale = useAppSelector((state) => state.preferences.locale);
  return useMutation({
    async mutationFn({ email, referralCode }) {
      const request: Schemas['CodeRequest'] = { email, referralCode: referralCode || null, locale };
      await publicApi.post('/auth/code', request);
    },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, Schemas['VerifyRequest']> {
  const { publicApi, queryClient, session } = useRuntime();
  return useMutation({
    async mutationFn(request) {
      const { data } = await publicApi.post<Schemas['SignInResponse']>('/auth/verify', request);
      await session.begin(data.token, data.user.id);
      queryClient.setQueryData(USER_QUERY_KEY, data.user);
    },
  });
}
