import { useRef } from 'react';

/** Wraps an event handler so that calls are ignored while an earlier call's promise is pending. */
export function useSingleFlight(handler) {
  const isPendingRef = useRef(false);

  return (...handlerArguments) => {
    if (isPendingRef.current) return undefined;
    const result = handler?.(...handlerArguments);
    if (!result?.finally) return result;

    isPendingRef.current = true;
    return result.finally(() => {
      isPendingRef.current = false;
    });
  };
}
