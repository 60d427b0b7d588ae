import type { Observable } from '../fakes/observable';

/** Restores each observable from `localStorage`, and saves it there on every change. */
export function persistObservables(observablesByKey: Record<string, Observable<unknown>>): void {
  for (const [key, observable] of Object.entries(observablesByKey)) {
    const savedJson = localStorage.getItem(key);
    if (savedJson !== null) observable.set(JSON.parse(savedJson));
    observable.subscribe(() => localStorage.setItem(key, JSON.stringify(observable.get())));
  }
}
