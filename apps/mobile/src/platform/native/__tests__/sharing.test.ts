import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createSharingAdapter } from '../sharing';

jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-print');
jest.mock('expo-sharing');

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

it('shares JSON as a file', async () => {
  await createSharingAdapter().shareJsonFile('export.json', '{"devices":[]}');

  expect(await getSharedFile().text()).toBe('{"devices":[]}');
});

it('deletes a shared JSON file at the next launch', async () => {
  await createSharingAdapter().shareJsonFile('export.json', '{}');

  createSharingAdapter();

  expect(getSharedFile().exists).toBe(false);
});

it('shares a document as a PDF', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///label.pdf', numberOfPages: 1 });

  await createSharingAdapter().shareDocument('<p>Keys</p>');

  expect(getSharedFile().uri).toBe('file:///label.pdf');
});

it('resolves when the user cancels printing', async () => {
  const cancellation = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValue(cancellation);

  await expect(createSharingAdapter().printDocument('<p>Keys</p>')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('The job failed.'));

  await expect(createSharingAdapter().printDocument('<p>Keys</p>')).rejects.toThrow('job failed');
});
