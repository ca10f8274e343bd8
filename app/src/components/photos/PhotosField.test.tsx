import { photoKeysField } from '@danchu/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { renderScreen } from '../../../test-support/renderScreen';
import { Button } from '../Button';
import { useSchemaForm } from '../forms/useSchemaForm';
import { PhotosField } from './PhotosField';

jest.mock('expo-image-picker');
jest.mock('./encodePhoto', () => ({
  async encodePhoto(picture: { uri: string }) {
    if (picture.uri === 'corrupt') throw new Error('Cannot decode the image');
    return picture;
  },
}));

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const pictures = (...uris: string[]) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const schema = v.object({ photoKeys: photoKeysField({ min: 1 }) });
const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

function Form({ max, onSubmit }: { max?: number; onSubmit: (keys: string[]) => void }) {
  const form = useSchemaForm({
    schema,
    defaultValues: { photoKeys: [] },
    onSubmit: ({ photoKeys }) => onSubmit(photoKeys),
  });
  return (
    <>
      <PhotosField control={form.control} name="photoKeys" label="Photos" max={max} />
      <Button label="Send" onPress={form.submit} />
    </>
  );
}

function openForm(max?: number) {
  const finishers = new Map<string, (key: string) => void>();
  const upload = ({ uri }: { uri: string }) =>
    new Promise<string>((finish) => finishers.set(uri, finish));
  const onSubmit = jest.fn();
  const remove = jest.fn(async () => undefined);
  renderScreen(<Form max={max} onSubmit={onSubmit} />, {
    services: { media: { upload, urlFor: String, remove } },
  });
  return {
    onSubmit,
    remove,
    finishUpload: (uri: string) => act(async () => finishers.get(uri)!(`me/${uri}`)),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['Camera', 'requestCameraPermissionsAsync', /allow camera access/],
  ['Add photos', 'requestMediaLibraryPermissionsAsync', /allow photo access/],
] as const)(
  'with permission denied, %s leads to the phone’s settings',
  async (button, request, message) => {
    picker[request].mockResolvedValue({ granted: false });
    jest.mocked(Linking.openSettings).mockResolvedValue();
    openForm();
    await press(button);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

test('photos keep their order however their uploads end, and the form waits for them', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(pictures('a', 'b', 'c'));
  const { onSubmit, finishUpload } = openForm();
  await press('Add photos');
  await finishUpload('c');
  await press('Send');
  expect(screen.getByText(/still uploading/)).toBeOnTheScreen();

  await press('Remove photo 2');
  await finishUpload('b');
  await finishUpload('a');
  await press('Send');
  expect(onSubmit.mock.calls).toEqual([[['me/a', 'me/c']]]);
});

test('a removed photo leaves the store too, unless the form may have saved it', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(pictures('a', 'b', 'c'));
  const { remove, finishUpload } = openForm();
  await press('Add photos');
  await press('Remove photo 3');
  for (const uri of 'abc') await finishUpload(uri);
  await press('Remove photo 2');
  await press('Send');
  await press('Remove photo 1');
  expect(remove.mock.calls).toEqual([['me/c'], ['me/b']]);
});

test('a single photo stays in the store if its replacement cannot be decoded', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(pictures('a'));
  picker.launchImageLibraryAsync.mockResolvedValueOnce(pictures('corrupt'));
  const { onSubmit, remove, finishUpload } = openForm(1);
  await press('Add photos');
  await finishUpload('a');
  await press('Add photos');
  await press('Send');
  expect(onSubmit.mock.calls).toEqual([[['me/a']]]);
  expect(remove).not.toHaveBeenCalled();
});

test('without a media store it says so, and takes no photo', () => {
  renderScreen(<Form onSubmit={jest.fn()} />);
  expect(screen.getByText(/Photo storage is not connected/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
});
