import { type Context, createContext, use } from 'react';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  contextName: string
): readonly [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [context, useRequiredValue];
}
