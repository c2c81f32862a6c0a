import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { renderComponent } from '@/testing';

import { ScrollScreen, Text } from '.';

test('a failed pull to refresh shows its error', async () => {
  await renderComponent(
    <ScrollScreen onRefresh={() => Promise.reject(new ApiError('network'))}>
      <Text>Screen content</Text>
    </ScrollScreen>,
  );
  const [scrollView] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));

  await act(async () => scrollView?.props.refreshControl.props.onRefresh());

  expect(screen.getByRole('status')).toHaveTextContent(/can’t reach Kote Nou/);
});
