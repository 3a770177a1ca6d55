import sharp from 'sharp';

const ACCENT = '#0a6b62';

/** A jalon is a surveyor's marker pole. This one flies a pennant, and its foot turns into a J. */
const MARK = `
  <path d="M500 250 V640 a130 130 0 0 1 -260 0" fill="none" stroke="#fff" stroke-width="92" stroke-linecap="round"/>
  <path d="M600 232 L806 346 L600 460 Z" fill="#f6c453" stroke="#f6c453" stroke-width="40" stroke-linejoin="round"/>`;

const PICTURES = [
  {
    name: 'icon',
    size: 1024,
    drawing: `<rect width="1024" height="1024" fill="${ACCENT}"/>${MARK}`,
  },
  {
    name: 'logo',
    size: 216,
    drawing: `<rect width="1024" height="1024" rx="240" fill="${ACCENT}"/>${MARK}`,
  },
  // Android crops an adaptive icon and a splash image to a circle about two thirds wide.
  {
    name: 'mark',
    size: 1024,
    drawing: `<g transform="translate(164 164) scale(0.68)">${MARK}</g>`,
  },
];

for (const { name, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png().toFile(`mobile/assets/${name}.png`);
}
