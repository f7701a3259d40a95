import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../contexts/RuntimeContext';
import type { Schemas } from '../types/models';

export function useSendSupportRequest(): UseMutationResult<unknown, Error, Schemas['SupportForm']> {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (form) => api.post('/support', form) });
}
