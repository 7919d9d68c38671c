import {fireEvent, screen} from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  type RenderAppOptions,
  runAndFlush,
} from '../support/render-app';

export const CURRENT_TIME = '2026-12-30T12:00:00';

export async function openLogbook(options: RenderAppOptions = {}) {
  const app = await renderApp({time: CURRENT_TIME, ...options});
  await pressControl(/^My observations/);
  return app;
}

export function openRow(index = 0) {
  return runAndFlush(() =>
    fireEvent.press(screen.getAllByTestId('observation-row')[index]),
  );
}

/** Returns the text of each element with `testID`, with " | " between its text elements. */
export function listTexts(testID: string) {
  return screen.queryAllByTestId(testID).map(element =>
    element
      .findAllByType('Text')
      .map(text => text.children.join('').replace(/\s/g, ' '))
      .join(' | '),
  );
}
