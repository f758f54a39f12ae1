/** Opens the document in a new tab, where the browser can print it or save it as a PDF. */
async function openDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

async function encodePhoto({ uri, headers }, { longEdge, quality }) {
  const response = await fetch(uri, { headers });
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, longEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', quality);
}

export const printer = {
  printHtml: openDocument,
  sharePdf: openDocument,
  // A browser has only its HTTP cache, which `fetch` reads by itself.
  findCachedPhoto: async () => null,
  encodePhoto,
};
