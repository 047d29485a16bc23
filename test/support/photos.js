import sharp from 'sharp';

// The seconds are numbers that can be looked for, in either byte order.
const SECONDS = 0x00a1b2c3;
const PLACE = {
  GPSLatitudeRef: 'N',
  GPSLatitude: `48/1 51/1 ${SECONDS}/1000000`,
  GPSLongitudeRef: 'E',
  GPSLongitude: `2/1 17/1 ${SECONDS}/1000000`,
};
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="48,51.1766N">
  <exif:GPSLongitude>2,17.1766E</exif:GPSLongitude></rdf:Description></rdf:RDF></x:xmpmeta>`;
const TRACES = [
  Buffer.from('00a1b2c3000f4240', 'hex'),
  Buffer.from('c3b2a10040420f00', 'hex'),
  '.1766N',
  '.1766E',
];

/** A portrait, red above blue, stored on its side as a camera does, with where it was taken. */
export async function portrait({ format = 'jpeg', width = 60, height = 80, grain } = {}) {
  const plain = (background, across) => ({
    create: { width: across, height: width, channels: 3, background },
  });
  const noise = {
    create: { ...plain('grey', height).create, noise: { type: 'gaussian', mean: 20, sigma: 20 } },
  };
  return sharp(plain('blue', height))
    .composite([
      { input: plain('red', height / 2), gravity: 'west' },
      ...(grain ? [{ input: noise, blend: 'add' }] : []),
    ])
    .withExif({ IFD3: PLACE })
    .withMetadata({ orientation: 6 })
    .withXmp(XMP)
    .toFormat(format, format === 'jpeg' ? { quality: 95 } : {})
    .toBuffer();
}

/** The same portrait. It is written out because nothing that the project installs can encode HEIC. */
export const PORTRAIT_HEIC = Buffer.from(
  `AAAAGGZ0eXBoZWljAAAAAG1pZjFoZWljAAAB621ldGEAAAAAAAAAIWhkbHIAAAAAAAAAAHBpY3QAAAAAAAAAAAAAAAAAAAAADnBpdG0A
  AAAAAAIAAAAQaWRhdAAAAAAAUAA8AAAATGlsb2MBAAAAREAAAwABAAAAAAAAAgsAAQAAAAAAAAA+AAIAAQAAAAAAAAABAAAAAAAAAAgA
  AwAAAAAAAAJJAAEAAAAAAAAA0AAAAE1paW5mAAAAAAADAAAAFWluZmUCAAABAAEAAGh2YzEAAAAAFWluZmUCAAAAAAIAAGdyaWQAAAAA
  FWluZmUCAAABAAMAAEV4aWYAAAAA32lwcnAAAAC8aXBjbwAAAHNodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNw
  AAADAJAAAAMAAAMAHroCQCEAAQAnQgEBA3AAAAMAkAAAAwAAAwAeoCiBBZbq5Ka5sCAAAAMAIAAAAwAhIgABAAZEAcFzwYkAAAAUaXNw
  ZQAAAAAAAABQAAAAQAAAABRpc3BlAAAAAAAAAFAAAAA8AAAAEHBpeGkAAAAAAwgICAAAAAlpcm90AwAAABtpcG1hAAAAAAAAAAIAAQKB
  AgACAwOEhQAAAChpcmVmAAAAAAAAAA5kaW1nAAIAAQABAAAADmNkc2MAAwABAAIAAAEWbWRhdAAAADooAa8TRrb4EOGn//xNKP/6dc8P
  08i1uI4yWUCra/4O2Etr+RbOfu0m6WyNro8wJZN2j5lA5ax0q7CbAAAAAElJKgAIAAAABgASAQMAAQAAAAYAAAAaAQUAAQAAAFYAAAAb
  AQUAAQAAAF4AAAAoAQMAAQAAAAIAAAATAgMAAQAAAAEAAAAliAQAAQAAAGYAAAAAAAAAOGMAAOgDAAA4YwAA6AMAAAQAAQACAAIAAABO
  AAAAAgAFAAMAAACcAAAAAwACAAIAAABFAAAABAAFAAMAAAC0AAAAAAAAADAAAAABAAAAMwAAAAEAAADDsqEAQEIPAAIAAAABAAAAEQAA
  AAEAAADDsqEAQEIPAA==`,
  'base64',
);

export async function tellsLocation(bytes) {
  // A PNG compresses its tags.
  const { exif, xmp } = await sharp(bytes).metadata();
  return [bytes, exif, xmp].some((part) => TRACES.some((trace) => part?.includes(trace)));
}

/** Whether its pixels are those of the portrait, the right way up, whatever its tags say. */
export async function isUpright(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const [[red], [, , blue]] = [data.subarray(0, 3), data.subarray(-3)];
  return info.height > info.width && red > 200 && blue > 200;
}
