import { getDocumentAsync } from 'expo-document-picker';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1.csv', name: 'turns.csv', size: 120 };

it('returns the name, size and upload part of the selected file', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, mimeType: 'text/csv' }] });

  expect(await filePicker.pickFile()).toEqual({
    name: 'turns.csv',
    size: 120,
    uploadPart: { uri: 'file:///cache/1.csv', name: 'turns.csv', type: 'text/csv' },
  });
});

it('gives a file of unknown type the generic type, since Android rejects a part without one', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });

  expect((await filePicker.pickFile()).uploadPart.type).toBe('application/octet-stream');
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});
