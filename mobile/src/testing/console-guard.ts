// Whether React prints this depends on timing, so failing on it would make tests flaky.
const ACT_WARNING = 'inside a test was not wrapped in act';

/** Intercepts console errors and warnings. Returns the function that throws those seen so far. */
export function guardConsole(): () => void {
  const { error: printError } = console;
  const messages: string[] = [];

  function recordMessage(...parameters: unknown[]): void {
    const message = parameters.map(String).join(' ');
    if (message.includes(ACT_WARNING)) printError(...parameters);
    else messages.push(message);
  }

  Object.assign(console, { error: recordMessage, warn: recordMessage });
  return () => {
    if (messages.length > 0) throw new Error(`The test logged:\n${messages.splice(0).join('\n')}`);
  };
}
