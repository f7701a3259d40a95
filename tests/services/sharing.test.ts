import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fonts } from '../../constants/theme';
import { systemSharing } from '../../services/sharing';

const mockMove = jest.fn();
const mockDelete = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (...segments: string[]) {
    const uri = segments.join('/');
    return { exists: true, create: jest.fn(), delete: () => mockDelete(uri), toString: () => uri };
  },
  File: function (...segments: string[]) {
    return { uri: segments.join('/'), move: mockMove, base64: async () => 'Zm9udA==' };
  },
}));

beforeEach(() => jest.clearAllMocks());

test('opens the share sheet with text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await systemSharing.shareText('K7QF49XW');
  expect(share).toHaveBeenCalledWith({ message: 'K7QF49XW' });
});

test('prints on A4', async () => {
  await systemSharing.sharePdf('<p>Receipt</p>', 'receipt.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Receipt</p>',
    width: 595,
    height: 842,
  });
});

test.each([fonts.regular, fonts.semibold])('embeds %s in the head', async (family) => {
  await systemSharing.sharePdf('<head></head><p>Receipt</p>', 'receipt.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      html: expect.stringMatching(`font-family: ${family};[^}]*base64,Zm9udA==.*</head>`),
    }),
  );
});

test('shares the PDF under the given name', async () => {
  await systemSharing.sharePdf('', 'receipt.pdf');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/receipt.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('overwrites the file of an earlier share', async () => {
  await systemSharing.sharePdf('', 'receipt.pdf');
  expect(mockMove).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
});

test('replaces path characters in the name', async () => {
  await systemSharing.sharePdf('', '2027/15.pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/2027-15.pdf', expect.anything());
});

test('deletes the directory of shared files', async () => {
  await systemSharing.deleteSharedFiles();
  expect(mockDelete).toHaveBeenCalledWith('file:///cache/shared');
});
