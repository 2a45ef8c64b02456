import { createContext, use, type Context } from 'react';

export function requiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useValue(): T {
    const value = use(context);
    if (!value) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [context, useValue];
}
