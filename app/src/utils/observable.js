/** A value outside React that services set and hooks watch. */
export function createObservable(initial) {
  let value = initial;
  const listeners = new Set();
  const observable = {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      [...listeners].forEach(listener => listener(next));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Resolves once the value passes `test`, which may be at once. */
    until: test =>
      new Promise(resolve => {
        if (test(value)) return resolve();
        const stop = observable.subscribe(next => {
          if (!test(next)) return;
          stop();
          resolve();
        });
      }),
  };
  return observable;
}
