import { createContext, use, type Context } from 'react';

/** A context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (!value) {
      throw new Error(`No provider is mounted for context=${name}`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
