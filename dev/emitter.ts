import type { Unsubscribe } from '../src/services/types';

interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  /** Returns whether any listener was subscribed. */
  emit: (value: Value) => boolean;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      listeners.forEach((listener) => listener(value));
      return listeners.size > 0;
    },
  };
}
