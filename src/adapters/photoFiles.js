import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_DIRECTORY_NAME = 'photos';

/** Resolves the path on each call, because the document directory moves across iOS updates. */
function getPhotoFile(fileName) {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

/** Stores photos by relative `fileName`, which has the form `<memberId>/<evidenceId>.jpg`. */
export const photoFiles = {
  /** Copies rather than moves, so that `sourceUri` stays valid if saving its mutation fails. */
  async savePhoto(fileName, sourceUri) {
    const file = getPhotoFile(fileName);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
  },

  getPhotoUri: async (fileName) => getPhotoFile(fileName).uri,

  /** Returns the value to append to `FormData`. */
  getUploadPart: async (fileName) => ({
    uri: getPhotoFile(fileName).uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },

  async deleteDirectory(memberId) {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME, memberId);
    if (directory.exists) directory.delete();
  },
};
