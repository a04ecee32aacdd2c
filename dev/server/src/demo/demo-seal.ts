import sharp from 'sharp';

const INSCRIPTION = 'NORTH VALLEY RAILWAY';
const LETTER_ANGLE_DEG = 12.5;

/** Places each letter separately, because the SVG renderer of sharp has no `textPath`. */
function renderInscription(): string {
  const firstAngleDeg = (-LETTER_ANGLE_DEG * (INSCRIPTION.length - 1)) / 2;
  return [...INSCRIPTION]
    .map(
      (letter, index) =>
        `<text y="-178" transform="rotate(${firstAngleDeg + index * LETTER_ANGLE_DEG})">${letter}</text>`
    )
    .join('');
}

/** A round red seal as a transparent PNG. */
export function renderDemoSeal(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-256 -256 512 512">
    <g fill="none" stroke="#D0211C">
      <circle r="244" stroke-width="14"/>
      <circle r="156" stroke-width="4"/>
    </g>
    <g fill="#D0211C" font-family="sans-serif" font-size="48" font-weight="700" text-anchor="middle">
      ${renderInscription()}
      <text y="208" font-size="40">DEMO</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
