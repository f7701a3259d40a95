import { useEffect, useState } from 'react';

import { startRuntime, type Runtime } from '../services/runtime';
import type { Services } from '../services/types';

interface RuntimeStart {
  runtime: Runtime | null;
  hasFailed: boolean;
  retry(): void;
}

export function useRuntimeStart(services: Services): RuntimeStart {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startedRuntime = startRuntime(services).catch(() => null);
    let isCurrent = true;
    void startedRuntime.then((result) => {
      if (!isCurrent) return;
      setRuntime(result);
      setHasFailed(result === null);
    });
    return () => {
      isCurrent = false;
      void startedRuntime.then((result) => result?.stop());
    };
  }, [services, attemptCount]);

  return { runtime, hasFailed, retry: () => setAttemptCount(attemptCount + 1) };
}
