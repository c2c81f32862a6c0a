import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ListingCover } from '@/features/listings';
import { mockApi } from '@/testing';
import { buildListingSummary } from '@/testing/builders/listings';
import {
  buildResultPage,
  mockDirectoryApi,
  renderDirectory,
  suspendRequest,
  typeSearchText,
} from '@/testing/directory';

// Each card renders one cover, so the mock's call count is the number of card renders.
jest.mock('@/features/listings/components/ListingCover', () => ({
  ListingCover: jest.fn(() => null),
}));

// FlashList chooses its rows by the scroll speed, and each new minute renders every card.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-06-03T15:00:00Z') });
  mockDirectoryApi();
});

describe('with 1,000 cards', () => {
  // FlashList's Jest set-up measures each card at 100 points, in a viewport of 900.
  const CARD_HEIGHT = 100;
  const SCROLL_EVENT_INTERVAL_MS = 50;
  const renderCover = jest.mocked(ListingCover);

  let listListings: jest.Mock;

  /** The request follows the search of the cache, so by then that search has rendered. */
  async function searchDirectory(text: string) {
    await typeSearchText(text);
    await waitFor(() => expect(listListings.mock.lastCall[0].query.q).toBe(text));
  }

  beforeEach(async () => {
    const listings = Array.from({ length: 1000 }, (_, id) =>
      buildListingSummary({ id, name: `Kitchen ${id}` }),
    );
    listListings = mockApi.get('/listings', ({ query }) =>
      query.q ? suspendRequest() : buildResultPage(listings),
    );
    await renderDirectory();
  });

  test('only the cards near the viewport render', () => {
    expect(renderCover.mock.calls.length).toBeLessThan(25);
  });

  test('keystrokes that keep the visible matches render no card', async () => {
    await searchDirectory('k');
    renderCover.mockClear();

    for (const text of ['ki', 'kit', 'kitc']) await searchDirectory(text);

    expect(renderCover).not.toHaveBeenCalled();
  });

  test('scrolling past 30 cards renders each entering card once', async () => {
    const [list] = screen.container.queryAll(
      ({ type, props }) => type === 'RCTScrollView' && !props.horizontal,
    );
    renderCover.mockClear();

    for (let cardCount = 3; cardCount <= 30; cardCount += 3) {
      await act(() => jest.advanceTimersByTime(SCROLL_EVENT_INTERVAL_MS));
      await fireEvent.scroll(list!, {
        nativeEvent: { contentOffset: { x: 0, y: cardCount * CARD_HEIGHT } },
      });
    }

    const renderedIds = renderCover.mock.calls.map(([{ listing }]) => listing.id);
    expect(renderedIds).toContain(30);
    expect(renderedIds).toEqual([...new Set(renderedIds)]);
  });
});
