import { Refusal } from '@danchu/domain';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressAndroidBack } from '../../test-support/androidBack';
import { renderScreen } from '../../test-support/renderScreen';
import { ConfirmSheet } from './ConfirmSheet';

async function ask(onConfirm: () => unknown) {
  const onClose = jest.fn();
  renderScreen(
    <ConfirmSheet
      open
      title="Refund?"
      confirmLabel="Refund buyer"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  return { onClose, confirm: await screen.findByRole('button', { name: 'Refund buyer' }) };
}

test('Android’s Back closes it without confirming', async () => {
  const onConfirm = jest.fn();
  const { onClose } = await ask(onConfirm);
  await pressAndroidBack();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('it stays while the action runs, and closes when that ends', async () => {
  let finish!: (result?: unknown) => void;
  const { onClose, confirm } = await ask(() => new Promise((resolve) => (finish = resolve)));
  await userEvent.press(confirm);
  await pressAndroidBack();
  expect(confirm).toBeDisabled();
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => finish());
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('two taps before the next render confirm once', async () => {
  const onConfirm = jest.fn();
  const { confirm } = await ask(onConfirm);
  await act(async () => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a refusal is worded in the sheet, which stays open', async () => {
  const { onClose, confirm } = await ask(() => Promise.reject(new Refusal('not_allowed')));
  await userEvent.press(confirm);
  expect(screen.getByText('This account doesn’t have permission for that.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
