import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { createShareSheet } from '../../src/adapters/shareSheet.js';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const shareSheet = createShareSheet({ fileStore: { getFileUri: async (path) => `file:///data/${path}` } });
const OPTIONS = { mimeType: 'application/pdf', title: 'Manual' };

test('shares the URI of the file', async () => {
  isAvailableAsync.mockResolvedValue(true);

  await shareSheet.shareFile('a.pdf', OPTIONS);

  expect(shareAsync).toHaveBeenCalledWith('file:///data/a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Manual',
  });
});

test('reports a phone that cannot share', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(shareSheet.shareFile('a.pdf', OPTIONS)).rejects.toMatchObject({ code: 'SHARING_UNAVAILABLE' });
});
