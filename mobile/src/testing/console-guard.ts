/** Intercepts console errors and warnings. Returns the function that throws those seen so far. */
export function guardConsole(): () => void {
  const messages: string[] = [];

  function recordMessage(...parameters: unknown[]): void {
    messages.push(parameters.map(String).join(' '));
  }

  Object.assign(console, { error: recordMessage, warn: recordMessage });
  return () => {
    if (messages.length > 0) throw new Error(`The test logged:\n${messages.splice(0).join('\n')}`);
  };
}
