import { createContext, useContext } from 'react';

/** Returns [Context, useValue]. `useValue` throws when no provider is above the caller. */
export function createRequiredContext(name) {
  const Context = createContext(null);
  Context.displayName = name;

  function useValue() {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} was read outside its provider`);
    }
    return value;
  }

  return [Context, useValue];
}
