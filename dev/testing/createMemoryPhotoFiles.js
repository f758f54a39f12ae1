/** `photoFiles` in memory. The content of a file is the URI that it was saved from. */
export function createMemoryPhotoFiles() {
  const urisByFileName = new Map();
  return {
    listFileNames: () => [...urisByFileName.keys()],
    savePhoto: async (fileName, sourceUri) => urisByFileName.set(fileName, sourceUri),
    getPhotoUri: async (fileName) => urisByFileName.get(fileName),
    getUploadPart: async (fileName) => urisByFileName.get(fileName),
    deletePhoto: async (fileName) => urisByFileName.delete(fileName),

    async deleteDirectory(memberId) {
      for (const fileName of [...urisByFileName.keys()]) {
        if (fileName.startsWith(`${memberId}/`)) urisByFileName.delete(fileName);
      }
    },
  };
}
