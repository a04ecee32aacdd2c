import sharp from 'sharp';

/** The whole cutting, and a close view of the rocks. */
const VIEW_BOXES = ['0 0 400 300', '110 130 200 150'];

const SCENE = `
  <rect width="400" height="300" fill="#cfdde6"/>
  <path d="M110 130 170 88l40 20 45-26 50 48z" fill="#8fa69b"/>
  <path d="M0 300V130h400v170z" fill="#9b968d"/>
  <path d="M0 20l70 26 52 44 62 40L20 300H0z" fill="#8a7660"/>
  <path d="M400 34l-66 22-58 44-60 30 164 170h20z" fill="#6f7f55"/>
  <path d="M64 60l44 26 60 110-60 26z" fill="#b09a7e"/>
  <path d="M188 146h24M181 162h38M172 182h56M161 206h78M149 234h102M135 264h130M121 294h158" stroke="#d5d1c8" stroke-width="5"/>
  <path d="M197 130 136 300M203 130l61 170" stroke="#4a4441" stroke-width="4"/>
  <path d="M150 226l10-34 34-12 28 18 4 30-38 10z" fill="#75675a"/>
  <path d="M160 192l34-12 28 18-32 10z" fill="#9c8c7b"/>
  <path d="M226 240l8-18 20-2 10 16-14 10zM112 236l10-20 22 4 2 20zM196 256l6-10 14 2 2 10z" fill="#83735f"/>`;

export function drawRockfallPhotos(): Promise<Buffer[]> {
  return Promise.all(
    VIEW_BOXES.map((viewBox) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="${viewBox}">${SCENE}</svg>`;
      return sharp(Buffer.from(svg)).jpeg().toBuffer();
    })
  );
}
