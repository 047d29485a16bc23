import { element, Interruption, scroller } from './host.js';
import { makeZoomable } from './zoom.js';

export async function show({ imageUrl, name }) {
  const image = element('img', { src: imageUrl, alt: name });
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Interruption());
  });
  scroller.append(element('figure', {}, image));

  function draw(level) {
    const fit = Math.min(1, innerWidth / image.naturalWidth, innerHeight / image.naturalHeight);
    image.width = image.naturalWidth * fit * level;
  }
  makeZoomable(image, { least: 1, most: 10, draw });
}
