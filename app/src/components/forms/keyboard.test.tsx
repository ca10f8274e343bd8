import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { renderScreen } from '../../../test-support/renderScreen';
import { Scroller } from '../Scroller';
import { Input } from './Input';
import { TextField } from './TextField';

const scrollTo = ScrollView.prototype.scrollTo as jest.Mock;
const getInput = () => screen.getByLabelText('Note');

function Form() {
  const { control } = useForm({ defaultValues: { note: '' } });
  return (
    <Scroller>
      <TextField control={control} name="note" label="Note" multiline />
    </Scroller>
  );
}

const resizeViewport = (height: number) =>
  fireEvent(getInput(), 'layout', { nativeEvent: { layout: { height } } });

function focusFieldAt({ top, height }: { top: number; height: number }) {
  (View.prototype.measureLayout as jest.Mock).mockImplementation((_ancestor, onMeasure) =>
    onMeasure(0, top, 350, height),
  );
  renderScreen(<Form />);
  resizeViewport(1_000);
  fireEvent(getInput(), 'focus');
}

beforeEach(() => scrollTo.mockClear());

test('focusing a visible field does not scroll', () => {
  focusFieldAt({ top: 500, height: 100 });
  expect(scrollTo).not.toHaveBeenCalled();
});

test('the keyboard scrolls the focused field into view, with room for a button under it', () => {
  focusFieldAt({ top: 500, height: 100 });
  resizeViewport(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 384, animated: true }]]);
});

test('a field taller than the viewport is aligned with its top', () => {
  focusFieldAt({ top: 500, height: 400 });
  resizeViewport(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 500, animated: true }]]);
});

test('an input keeps a half-composed syllable while its value prop is stale', () => {
  renderScreen(<Input label="Note" value="" />);
  fireEvent.changeText(getInput(), 'ㅎ');
  expect(getInput().props.value).toBe('ㅎ');
});

test('an iOS number pad gets a Done key in the user’s language', () => {
  renderScreen(<Input label="Note" inputMode="numeric" />, { locale: 'ko' });
  expect(getInput().props.inputAccessoryViewButtonLabel).toBe('완료');
});
