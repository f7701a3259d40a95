import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useResetOnSignIn } from './useResetOnSignIn';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Schemas } from '../types/models';

export function useSendSupportRequest(): UseMutationResult<unknown, Error, Schemas['SupportForm']> {
  const { api } = useRuntime();
  const mutation = useMutation({
    mutationFn: (form: Schemas['SupportForm']) => api.post('/support', form),
  });
  useResetOnSignIn(mutation);
  return mutation;
}
