import { useSyncExternalStore } from 'react';

export type Observable<State> = Readonly<{
  get: () => State;
  set: (change: Partial<State>) => void;
  /** Tells no listener, so that the page about to close does not act on the change. */
  setForReload: (change: Partial<State>) => void;
  subscribe: (listener: () => void) => () => void;
}>;

/** State that stand-ins and the panel share. With a key, it survives a reload of the tab. */
export function observable<State extends object>(initial: State, key?: string): Observable<State> {
  const listeners = new Set<() => void>();
  let state: State = { ...initial, ...JSON.parse((key && sessionStorage.getItem(key)) || '{}') };

  function setForReload(change: Partial<State>): void {
    state = { ...state, ...change };
    if (key) sessionStorage.setItem(key, JSON.stringify(state));
  }

  return {
    get: () => state,
    setForReload,
    set(change) {
      setForReload(change);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObserved<State>({ subscribe, get }: Observable<State>): State {
  return useSyncExternalStore(subscribe, get);
}
