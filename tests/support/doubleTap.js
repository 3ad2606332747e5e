import { act, fireEvent, screen } from 'expo-router/testing-library';

import { settleApp } from './renderApp';

/** Presses a control twice with no render in between, as when the JavaScript thread is busy. */
export async function pressControlTwice(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await settleApp();
}
