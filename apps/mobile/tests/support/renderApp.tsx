import { App } from '@/App';

import { type RenderOptions, renderWithSession } from './render';

/** Renders the whole app. It loads every screen, so `renderScreen` is faster where it suffices. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithSession((deviceServices) => <App deviceServices={deviceServices} />, options);
}
