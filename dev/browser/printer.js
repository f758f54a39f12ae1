async function openDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Opens the document in a new tab, where the browser can print it or save it as a PDF. */
export const printer = { printHtml: openDocument, sharePdf: openDocument };
