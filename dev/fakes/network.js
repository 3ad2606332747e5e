import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  let isOnline = true;
  return {
    subscribe,
    isOnline: async () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emit(isOnline);
    },
  };
}
