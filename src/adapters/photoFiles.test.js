import { File, readFiles, resetFileSystem } from '../../dev/testing/memoryFileSystem';
import { photoFiles } from './photoFiles';

jest.mock('expo-file-system', () => require('../../dev/testing/memoryFileSystem'));

const SOURCE_URI = 'file:///cache/camera.jpg';

beforeEach(() => {
  resetFileSystem();
  new File(SOURCE_URI).write('jpeg');
});

it('copies a photo into the document directory and keeps the source', async () => {
  await photoFiles.savePhoto('luis/1.jpg', SOURCE_URI);

  expect(readFiles()).toEqual({
    'file:///cache/camera.jpg': 'jpeg',
    'file:///documents/photos/luis/1.jpg': 'jpeg',
  });
});

it('replaces the copy when a save is repeated', async () => {
  await photoFiles.savePhoto('luis/1.jpg', SOURCE_URI);
  new File(SOURCE_URI).write('second jpeg');

  await photoFiles.savePhoto('luis/1.jpg', SOURCE_URI);

  expect(readFiles()['file:///documents/photos/luis/1.jpg']).toBe('second jpeg');
});

it('describes an upload by its file URI, name and type', async () => {
  expect(await photoFiles.getUploadPart('luis/1.jpg')).toEqual({
    uri: 'file:///documents/photos/luis/1.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('deletes a photo', async () => {
  await photoFiles.savePhoto('luis/1.jpg', SOURCE_URI);

  await photoFiles.deletePhoto('luis/1.jpg');

  expect(Object.keys(readFiles())).toEqual([SOURCE_URI]);
});

it("deletes one member's photos and keeps another's", async () => {
  await photoFiles.savePhoto('luis/1.jpg', SOURCE_URI);
  await photoFiles.savePhoto('dana/2.jpg', SOURCE_URI);

  await photoFiles.deleteDirectory('luis');

  expect(Object.keys(readFiles())).toEqual([SOURCE_URI, 'file:///documents/photos/dana/2.jpg']);
});

it.each([
  ['deletePhoto', 'luis/1.jpg'],
  ['deleteDirectory', 'luis'],
])('resolves %s for a path that does not exist', async (functionName, path) => {
  await expect(photoFiles[functionName](path)).resolves.toBeUndefined();
});
