/** Runs in the page. Layers noise at several scales, so that the JPEG compresses like a camera's. */
function drawPhoto({ width, height, outputScale, number }) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * outputScale,
    height: height * outputScale,
  });
  const context = canvas.getContext('2d');
  context.scale(outputScale, outputScale);
  context.fillStyle = `hsl(${20 + ((number * 47) % 200)} 22% 72%)`;
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'sienna';
  context.fillRect(0, height * 0.7, width, height);

  const tileSize = 256;
  const tile = new OffscreenCanvas(tileSize, tileSize);
  const pixels = new Uint8ClampedArray(tileSize * tileSize * 4);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    pixels.fill(Math.random() * 255, offset, offset + 3);
    pixels[offset + 3] = 36;
  }
  tile.getContext('2d').putImageData(new ImageData(pixels, tileSize), 0, 0);
  for (const scale of [96, 24, 6, 2]) {
    context.fillStyle = context.createPattern(tile, 'repeat');
    context.fillStyle.setTransform(new DOMMatrix().scale(scale));
    context.fillRect(0, 0, width, height);
  }

  Object.assign(context, {
    fillStyle: 'white',
    font: 'bold 240px sans-serif',
    textAlign: 'center',
  });
  context.fillText(number, width / 2, height / 2);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
}

/** Returns a Playwright file payload of a photo that shows `number`. Every third one is a portrait. */
export async function createNoisyPhoto(page, number, longEdge = 1600) {
  const [width, height] = number % 3 === 0 ? [1200, 1600] : [1600, 1200];
  const outputScale = longEdge / Math.max(width, height);
  const base64 = await page.evaluate(drawPhoto, { width, height, outputScale, number });
  return {
    name: `photo-${number}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(base64, 'base64'),
  };
}
