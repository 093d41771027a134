import { useEffect, useState } from 'react';
import type { Services } from '../../services/services';
import { openRuntime } from '../../state/openRuntime';
import { getStartupFailureCause, type StartupFailureCause } from '../../state/startupFailure';
import type { Runtime } from '../../state/runtime';

type Startup =
  | { status: 'opening' }
  | { status: 'open'; runtime: Runtime }
  | { status: 'failed'; cause: StartupFailureCause; retryOpen(): void };

export function useOpenRuntime(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openRuntime(services);
    opening.then(
      (runtime) => setStartup({ status: 'open', runtime }),
      (error: unknown) =>
        setStartup({
          status: 'failed',
          cause: getStartupFailureCause(error),
          retryOpen: () => setAttemptCount(attemptCount + 1),
        }),
    );
    return () =>
      void opening.then(
        (runtime) => runtime.close(),
        () => undefined,
      );
  }, [services, attemptCount]);

  return startup;
}
