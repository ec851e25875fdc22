import { act } from '@testing-library/react-native';

/**
 * Runs the callback of every later timeout inside `act()`. Queries, lists, sheets and debounced
 * values set state on timers of their own, and in Jest an animation frame is a timeout too.
 *
 * @returns The function that clears the timeouts that are still pending.
 */
export function interceptTimeouts(): () => void {
  const timeoutIds: ReturnType<typeof setTimeout>[] = [];
  // A Jest spy would make Testing Library assume fake timers.
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply(setNativeTimeout, _thisArgument, [callback, delay, ...parameters]) {
      const timeoutId = setNativeTimeout(() => void act(() => void callback(...parameters)), delay);
      timeoutIds.push(timeoutId);
      return timeoutId;
    },
  });
  return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}
