import type { Unsubscribe } from '@/types/alarm-device';

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
  /** Like `emit`, but with no listener the event is kept for the next subscriber. */
  emitOrBuffer(event: Event): void;
  removeListeners(): void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const bufferedEvents: Event[] = [];

  function emit(event: Event): void {
    for (const listener of [...listeners]) listener(event);
  }

  return {
    emit,
    removeListeners: () => listeners.clear(),

    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach(emit);
      return () => void listeners.delete(listener);
    },

    emitOrBuffer(event) {
      if (listeners.size > 0) emit(event);
      else bufferedEvents.push(event);
    },
  };
}
