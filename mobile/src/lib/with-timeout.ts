/** Rejects if `promise` has not settled within `timeoutMs`. The work itself is not cancelled. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
