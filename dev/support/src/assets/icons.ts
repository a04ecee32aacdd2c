/** A track that runs up to a position marker, centred on the origin of a 100-unit square. */
const MARK = `
  <g fill="none" stroke="#FFFFFF" stroke-linecap="round">
    <path stroke-width="5" d="M-22 32 -9.5 3M22 32 9.5 3"/>
    <path stroke-width="4.2" d="M-28 25H28"/>
    <path stroke-width="3.5" d="M-21.5 12H21.5"/>
  </g>
  <path fill="#FFFFFF" fill-rule="evenodd" d="M0 0C-5-5.5-13-12.5-13-21.5a13 13 0 0 1 26 0C13-12.5 5-5.5 0 0ZM0-26.5a5 5 0 1 0 0 10a5 5 0 1 0 0-10Z"/>`;

interface IconOptions {
  readonly sizePx: number;
  readonly markScale: number;
  /** The corner radius of the green background, in percent. Omit for no background. */
  readonly cornerRadius?: number;
}

function drawIcon({ sizePx, markScale, cornerRadius }: IconOptions): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="#17793A"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
    ${background}<g transform="scale(${markScale})">${MARK}</g>
  </svg>`;
}

/** SVG source by file name. */
export const ICONS = {
  icon: drawIcon({ sizePx: 1024, markScale: 1, cornerRadius: 0 }),
  // Android crops an adaptive icon to the central 61%.
  'adaptive-icon': drawIcon({ sizePx: 1024, markScale: 0.66 }),
  'splash-icon': drawIcon({ sizePx: 512, markScale: 1, cornerRadius: 24 }),
  'notification-icon': drawIcon({ sizePx: 96, markScale: 1.35 }),
  favicon: drawIcon({ sizePx: 96, markScale: 1.15, cornerRadius: 22 }),
};
