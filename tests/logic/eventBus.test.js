import { createEventBus } from '../../src/services/eventBus';

test('a listener receives only its topics', () => {
  const events = createEventBus();
  const listener = jest.fn();
  events.subscribe(['catalog', 'online'], listener);

  ['catalog', 'journal', 'online'].forEach(events.publish);

  expect(listener.mock.calls).toEqual([['catalog'], ['online']]);
});

test('an unsubscribed listener receives nothing', () => {
  const events = createEventBus();
  const listener = jest.fn();
  const unsubscribe = events.subscribe(['catalog'], listener);

  unsubscribe();
  events.publish('catalog');

  expect(listener).not.toHaveBeenCalled();
});

test('a listener that is added during a publish does not receive that event', () => {
  const events = createEventBus();
  const listener = jest.fn();
  events.subscribe(['catalog'], () => events.subscribe(['catalog'], listener));

  events.publish('catalog');

  expect(listener).not.toHaveBeenCalled();
});
