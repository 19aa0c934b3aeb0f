export async function choosePhoto(angler, buffer) {
  const chooser = angler.page.waitForEvent('filechooser');
  await angler.tap('Choose photo');
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns the page position of `pixel` on an unzoomed photo canvas. */
export async function locatePhotoPixel(angler, photo, pixel) {
  const canvas = angler.role('img', 'Your photo, with');
  await canvas.hover({ trial: true });
  const box = await canvas.boundingBox();
  const scale = Math.min(box.width / photo.width, box.height / photo.height);
  return {
    x: box.x + box.width / 2 + (pixel.x - photo.width / 2) * scale,
    y: box.y + box.height / 2 + (pixel.y - photo.height / 2) * scale,
  };
}
