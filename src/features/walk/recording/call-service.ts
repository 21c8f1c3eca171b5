import { withTimeout } from '@/core/async/with-timeout';

/** Commands run one at a time, so a service that hangs must not hold them up. */
export const SERVICE_TIMEOUT_MS = 5000;

/** Calls a service that recording can do without. Null on failure or timeout. */
export async function callOptionalService<Value>(
  call: () => Promise<Value>
): Promise<Value | null> {
  try {
    return await withTimeout(call(), SERVICE_TIMEOUT_MS);
  } catch {
    return null;
  }
}
