import { withTimeout } from '@/core/async/with-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('passes a timely value through and clears its timer', async () => {
  await expect(withTimeout(Promise.resolve(7), 100)).resolves.toBe(7);

  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects once the timeout has passed', async () => {
  const result = withTimeout(new Promise(() => {}), 100);

  jest.advanceTimersByTime(100);

  await expect(result).rejects.toThrow('timeoutMs=100');
});
