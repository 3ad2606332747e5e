import { createEmitter } from './emitter';

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  let state = 'active';
  return {
    subscribe,
    getState: () => state,
    setState(nextState) {
      state = nextState;
      emit(state);
    },
  };
}
