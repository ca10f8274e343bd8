import { Refusal } from '@danchu/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { renderScreen } from '../../../test-support/renderScreen';
import { call } from '../../api/call';
import { fetchOnce } from '../../api/reads';
import { useSession } from '../../session';
import { showError } from '../toast';
import { LikeButton } from './LikeButton';

jest.mock('../../api/call');
jest.mock('../../api/reads');
jest.mock('../toast');

/** Three hearts, of which the member has already liked the last. */
async function renderHearts(userId: string) {
  const answers = [];
  const redrawn = new Set();
  jest
    .mocked(call)
    .mockImplementation(
      (_area, action) =>
        new Promise((resolve, reject) => answers.push({ action, resolve, reject })),
    );
  jest
    .mocked(fetchOnce)
    .mockReset()
    .mockResolvedValue({ itemIds: ['c'] });
  useSession.setState({ status: 'member', user: { id: userId } });
  renderScreen(
    <>
      {['a', 'b', 'c'].map((id) => (
        <Profiler key={id} id={id} onRender={() => redrawn.add(id)}>
          <LikeButton item={{ id, likeCount: 0 }} variant="onTile" />
        </Profiler>
      ))}
    </>,
  );
  await screen.findByRole('button', { name: 'Like', selected: true });
  redrawn.clear();
  return { heart: screen.getAllByRole('button', { name: 'Like' })[0], answers, redrawn };
}

test('all hearts share one read, and a tap redraws only its own before any answer', async () => {
  const { heart, redrawn } = await renderHearts('first');
  fireEvent.press(heart);

  expect(heart).toBeSelected();
  expect([...redrawn]).toEqual(['a']);
  expect(fetchOnce).toHaveBeenCalledTimes(1);
});

test('taps reach the server in order, and a refusal goes back to what it accepted', async () => {
  const { heart, answers } = await renderHearts('second');
  fireEvent.press(heart);
  fireEvent.press(heart);
  expect(heart).not.toBeSelected();
  expect(answers).toMatchObject([{ action: 'like' }]);

  await act(async () => answers[0].resolve());
  expect(answers).toMatchObject([{ action: 'like' }, { action: 'unlike' }]);

  const refusal = new Refusal('busy');
  await act(async () => answers[1].reject(refusal));
  expect(heart).toBeSelected();
  expect(showError).toHaveBeenCalledWith(refusal);
});
