import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createStandInViews } from '../standIns/views';
import { addCleanup } from './cleanup';
import type { TestPhone } from './testPhone';
import './waitFor';

const initialMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app, so that a test reaches a screen the way a resident does. */
export function renderApp({ services, phone }: TestPhone): void {
  const { unmount } = render(
    <App services={services} views={createStandInViews(phone)} initialMetrics={initialMetrics} />,
  );
  addCleanup(unmount);
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
