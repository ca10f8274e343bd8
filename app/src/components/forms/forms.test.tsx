import { lineField, priceField, Refusal, timeField } from '@danchu/domain';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as v from 'valibot';
import { renderScreen } from '../../../test-support/renderScreen';
import { Failure } from '../../api/failure';
import { Button } from '../Button';
import { ErrorMessage } from '../ErrorMessage';
import { DateTimeField } from './DateTimeField';
import { LeaveGuard } from './LeaveGuard';
import { TextField } from './TextField';
import { useSchemaForm } from './useSchemaForm';
import { WonField } from './WonField';

const schema = v.object({ title: lineField({ max: 5 }), price: priceField, opensAt: timeField });
const defaultValues = { title: 'Coat', price: '5,000', opensAt: '2026-05-22T11:00:00.000Z' };

function Form({ save }: { save: (checked: object) => unknown }) {
  const form = useSchemaForm({ schema, defaultValues, onSubmit: (_, checked) => save(checked) });
  return (
    <>
      <TextField control={form.control} name="title" label="Title" />
      <WonField control={form.control} name="price" label="Price" />
      <DateTimeField control={form.control} name="opensAt" label="Opens" />
      <ErrorMessage error={form.error} />
      <Button label="Save" onPress={form.submit} />
      <LeaveGuard form={form} />
    </>
  );
}

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const enter = (label: string, text: string) => userEvent.paste(screen.getByLabelText(label), text);

test('typed won is tidied, and reaches the call as a number', async () => {
  const save = jest.fn();
  renderScreen(<Form save={save} />);
  await enter('Price', '３５０００원');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('35,000');
  await press('Save');
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ price: 35_000 }));
});

test('the server’s objection shows at its field, until that field changes', async () => {
  const refusal = new Refusal('invalid_input', { field: 'title', problem: 'too_short', min: 5 });
  renderScreen(<Form save={() => Promise.reject(refusal)} />);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 5 characters.');
  await enter('Title', 'Parka');
  expect(screen.queryByText('Use at least 5 characters.')).toBeNull();
});

test('a failed save keeps what was typed, and Back asks until it is saved', async () => {
  const save = jest.fn().mockRejectedValueOnce(new Failure('unreachable'));
  const { go, pressSystemBack } = renderScreen(<Form save={save} />);
  await enter('Title', '트렌치코트');
  await press('Save');
  expect(screen.getByText(/isn’t answering/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('트렌치코트');

  act(pressSystemBack);
  await press('Keep editing');
  expect(go.back).not.toHaveBeenCalled();

  await press('Save');
  act(pressSystemBack);
  expect(go.back).toHaveBeenCalledTimes(1);
});

test('two quick taps save once', async () => {
  const save = jest.fn();
  renderScreen(<Form save={save} />);
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
});

test('a day and time are chosen in Seoul', async () => {
  const save = jest.fn();
  renderScreen(<Form save={save} />);
  await press('Opens: May 22, 2026 20:00');
  await press('Next month');
  await press('Jun 1, 2026', 'radio');
  await enter('Time', '24:30');
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a 24-hour time such as 20:00.');

  await enter('Time', '830');
  await press('Done');
  await press('Save');
  expect(save).toHaveBeenCalledWith(
    expect.objectContaining({ opensAt: new Date('2026-05-31T23:30:00Z') }),
  );
});
