import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveCsv } from './saveCsv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('on a phone the share sheet gets the newest file of the day', async () => {
  await saveCsv('parcels.csv', 'morning');
  await saveCsv('parcels.csv', '김하늘');

  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).text()).toBe('김하늘');
  expect(options).toMatchObject({ mimeType: 'text/csv' });
});
