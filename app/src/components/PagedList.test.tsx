import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test-support/renderScreen';
import { Failure } from '../api/failure';
import { PagedList } from './PagedList';
import { Text } from './Text';

const rows = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `Row ${index}` }));

function show(state: object) {
  const pages = {
    status: 'ready',
    hasMore: false,
    isLoadingMore: false,
    moreError: null,
    retry: jest.fn(),
    loadMore: jest.fn(),
    ...state,
  };
  renderScreen(
    <PagedList
      pages={pages as any}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Nothing yet</Text>}
    />,
  );
  return pages;
}

const tryAgain = () => fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

jest.useFakeTimers();

test('a slow read shows a spinner, and then a retry', () => {
  const pages = show({ status: 'loading' });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
  act(() => jest.runOnlyPendingTimers());
  tryAgain();
  expect(pages.retry).toHaveBeenCalledTimes(1);
});

test('a failed read says why, and is not taken for an empty one', () => {
  const pages = show({ status: 'failed', error: new Failure('offline') });
  expect(screen.getByText(/no connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing yet')).toBeNull();
  tryAgain();
  expect(pages.retry).toHaveBeenCalledTimes(1);
});

test('a list is empty only when no page is left to read', () => {
  show({ data: [], hasMore: true });
  expect(screen.queryByText('Nothing yet')).toBeNull();
  show({ data: [] });
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('of 2,000 rows it draws about a screenful', () => {
  show({ data: rows(2_000) });
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(20);
});

test('a page that failed keeps the rows, and waits to be asked for again', () => {
  const pages = show({ data: rows(2), hasMore: true, moreError: new Failure('unreachable') });
  expect(screen.getByText('Row 1')).toBeOnTheScreen();
  tryAgain();
  expect(pages.loadMore).toHaveBeenCalledTimes(1);
});
