/** Rejects when `operation` has not settled after `timeoutMs`. */
export function withTimeout<Value>(
  operation: Promise<Value>,
  timeoutMs: number
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
