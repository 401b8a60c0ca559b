import type { Unsubscribe } from '../dependencies';

export type Emitter<Message = void> = {
  emit: (message: Message) => void;
  subscribe: (listener: (message: Message) => void) => Unsubscribe;
};

/** A listener that throws affects neither the caller of `emit` nor the other listeners. */
export const createEmitter = <Message = void>(): Emitter<Message> => {
  const subscriptions = new Set<{ listener: (message: Message) => void }>();
  return {
    emit: message =>
      subscriptions.forEach(({ listener }) => {
        try {
          listener(message);
        } catch (error) {
          console.warn('A listener threw an exception', error);
        }
      }),
    subscribe: listener => {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
};
