/** A value that the dev panel can display and the browser preview can persist. */
export type Observable<Value> = {
  get(): Value;
  set(value: Value): void;
  /** Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
};

export function createEmitter<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event: Event): void {
      for (const listener of [...listeners]) listener(event);
    },
    hasListeners: () => listeners.size > 0,
    subscribe(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
