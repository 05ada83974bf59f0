import type { Page } from '@community/domain/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePagedList } from '@/hooks/list/usePagedList';
import { renderKit, setOnline, settle, unreachable } from '../../../testing/render-kit';
import { PagedList } from './PagedList';

// Nothing has a size under jest, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

const fetchPage = jest.fn<Promise<Page<{ id: string }>>, [string | undefined]>();
const page = (ids: string[], nextCursor: string | null = null) => ({
  items: ids.map((id) => ({ id })),
  page: 1,
  pageSize: 20,
  nextCursor,
});
beforeEach(() => fetchPage.mockReset());

function List() {
  const list = usePagedList({ key: ['things'], fetchPage: (cursor) => fetchPage(cursor) });
  return (
    <PagedList
      list={list}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Nothing</Text>}
      between={{ every: 2, render: () => <Text>Ad</Text> }}
    />
  );
}

async function retry() {
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settle();
}

it('shows a skeleton, then an error with a retry, then the empty state', async () => {
  fetchPage.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 1000, unreachable())));
  fetchPage.mockResolvedValue(page([]));
  await renderKit(<List />);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await settle(1000);
  await retry();
  expect(screen.getByText('Nothing')).toBeOnTheScreen();
});

it('follows the cursor at the end, keeps its cards when that fails, and puts ads only between them', async () => {
  fetchPage
    .mockResolvedValueOnce(page(['a', 'b'], 'after-b'))
    .mockRejectedValueOnce(unreachable())
    .mockResolvedValue(page(['c', 'd']));
  await renderKit(<List />);
  await settle();
  expect(screen.getByText('a')).toBeOnTheScreen();
  await retry();
  expect(fetchPage.mock.calls).toEqual([[undefined], ['after-b'], ['after-b']]);
  expect(screen.getByText('d')).toBeOnTheScreen();
  expect(screen.getAllByText('Ad')).toHaveLength(1);
});

it('keeps its cards under a banner when a refresh fails, and when offline', async () => {
  fetchPage.mockResolvedValueOnce(page(['a'])).mockRejectedValue(unreachable());
  await renderKit(<List />);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
  await setOnline(false);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('a')).toBeOnTheScreen();
});

it('says that it is offline when nothing is cached, and loads on reconnecting', async () => {
  fetchPage.mockResolvedValue(page(['a']));
  await setOnline(false);
  await renderKit(<List />);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await setOnline(true);
  await settle();
  expect(screen.getByText('a')).toBeOnTheScreen();
});
