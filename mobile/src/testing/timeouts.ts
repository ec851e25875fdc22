/** Records every later timeout. Returns the function that clears those still pending. */
export function trackTimeouts(): () => void {
  const timeoutIds: ReturnType<typeof setTimeout>[] = [];
  // A Jest spy would make Testing Library assume fake timers.
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply(target, thisArgument, parameters) {
      const timeoutId = Reflect.apply(target, thisArgument, parameters);
      timeoutIds.push(timeoutId);
      return timeoutId;
    },
  });
  return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}
