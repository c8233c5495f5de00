import type { Unsubscribe } from "@/services/AppServices";

interface Emitter<Payload> {
  addListener: (listener: (payload: Payload) => void) => Unsubscribe;
  emit: (payload: Payload) => void;
}

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (payload) => {
      for (const listener of [...listeners]) listener(payload);
    },
  };
}
