interface Listeners<Value> {
  add(handler: (value: Value) => void): () => void;
  /** Answers whether anybody was listening. */
  tell(value: Value): boolean;
}

export function createListeners<Value>(): Listeners<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    add(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell(value) {
      handlers.forEach((handler) => handler(value));
      return handlers.size > 0;
    },
  };
}
