import { render, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

import { TEST_API_URL } from './mockApi';
import { applyRenderOptions, type RenderOptions } from './render';

/** Renders the whole app. Not exported from the index, because it imports every screen. */
export async function renderApp(options: RenderOptions = {}) {
  const services = await applyRenderOptions(options);
  const { unmount } = await render(<App apiUrl={TEST_API_URL} services={services} />);
  return { user: userEvent.setup(), services, unmount };
}
