function openDirectory(fileName) {
  const [memberId] = fileName.split('/');
  return caches.open(memberId);
}

async function readBlob(fileName) {
  const directory = await openDirectory(fileName);
  const response = await directory.match(`/${fileName}`);
  return response.blob();
}

/** Stores photos in the Cache API, so that they survive a reload. */
export const photoFiles = {
  async savePhoto(fileName, sourceUri) {
    const directory = await openDirectory(fileName);
    const source = await fetch(sourceUri);
    await directory.put(`/${fileName}`, new Response(await source.blob()));
  },
  getPhotoUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
  getUploadPart: readBlob,
  deletePhoto: async (fileName) => (await openDirectory(fileName)).delete(`/${fileName}`),
  deleteDirectory: (memberId) => caches.delete(memberId),
};
