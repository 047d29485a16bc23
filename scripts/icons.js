// Draws every icon in assets/ from assets/mark.svg.
import sharp from 'sharp';

const ICONS = {
  icon: { size: 1024, share: 0.62, cornerRadius: 0 },
  logo: { size: 240, share: 0.62, cornerRadius: 22 },
  favicon: { size: 96, share: 0.74, cornerRadius: 22 },
  // Android crops both of these to a circle.
  'adaptive-icon': { size: 1024, share: 0.46 },
  'splash-icon': { size: 512, share: 0.8 },
  // Android's status bar takes a white shape on nothing.
  'notification-icon': { size: 96, share: 0.92, white: true },
};

const ground = ({ size, cornerRadius }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="blue" x2="1" y2="1"><stop stop-color="#2488E5"/><stop offset="1" stop-color="#0F559F"/></linearGradient>
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`}
  </svg>`;

for (const [name, icon] of Object.entries(ICONS)) {
  const mark = await sharp('assets/mark.svg')
    .resize(Math.round(icon.size * icon.share))
    .linear(1, icon.white ? 255 : 0)
    .toBuffer();
  await sharp(Buffer.from(ground(icon)))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(`assets/${name}.png`);
}
