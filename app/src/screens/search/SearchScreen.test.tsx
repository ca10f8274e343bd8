import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test-support/renderScreen';
import { call } from '../../api/call';
import { SearchScreen } from './SearchScreen';

jest.mock('../../api/call');

test('it goes on by itself at the read cap, and asks after five calls', async () => {
  const cursors: unknown[] = [];
  jest.mocked(call).mockImplementation(async (_area, _action, { cursor }) => {
    cursors.push(cursor);
    return { items: [], cursor: cursors.length < 7 ? `after${cursors.length}` : null };
  });
  renderScreen(<SearchScreen text="린넨 체크" />);

  const keepSearching = await screen.findByRole('button', { name: 'Keep searching' });
  expect(cursors).toEqual([undefined, 'after1', 'after2', 'after3', 'after4']);
  expect(screen.queryByText('No results')).toBeNull();

  await userEvent.press(keepSearching);
  expect(await screen.findByText('No results')).toBeOnTheScreen();
  expect(cursors).toHaveLength(7);
});

test('a link with a broken filter still searches, without its unfinished syllable', async () => {
  jest.mocked(call).mockResolvedValue({ items: [], cursor: null });
  renderScreen(<SearchScreen text="샤넬 ㄱ" category="shoes" />);

  await screen.findByText('No results');
  expect(jest.mocked(call).mock.lastCall[2]).toMatchObject({ text: '샤넬', category: null });
});
