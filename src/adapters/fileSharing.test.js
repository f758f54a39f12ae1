import { shareAsync } from 'expo-sharing';
import { readFiles, resetFileSystem } from '../../dev/testing/memoryFileSystem';
import { fileSharing } from './fileSharing';

jest.mock('expo-file-system', () => require('../../dev/testing/memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: 'turns.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) };

beforeEach(resetFileSystem);

it('opens the share sheet with a file in the cache directory', async () => {
  await fileSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/turns.csv', { mimeType: 'text/csv' });
});

it('replaces an earlier file of the same name', async () => {
  await fileSharing.shareFile(FILE);

  await fileSharing.shareFile({ ...FILE, bytes: Uint8Array.of(2) });

  expect(readFiles()).toEqual({ 'file:///cache/turns.csv': Uint8Array.of(2) });
});
