const SCENE_WIDTH_PX = 960;
const SCENE_HEIGHT_PX = 720;

/** A deterministic pseudo-random number from 0 to 1. */
function computeNoise(index: number, salt: number): number {
  return Math.abs(Math.sin(index * 12.9898 + salt * 78.233) * 43758.5453) % 1;
}

function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

/** Places `count` copies of `shape` at scattered positions, sizes and angles. */
function scatterShape(count: number, salt: number, shape: string): string {
  return repeatShape(count, index => {
    const x = computeNoise(index, salt) * SCENE_WIDTH_PX;
    const y = computeNoise(index, salt + 1) * SCENE_HEIGHT_PX;
    const angle = computeNoise(index, salt + 2) * 50 - 25;
    const scale = 0.6 + computeNoise(index, salt + 3) * 0.6;
    return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;
  });
}

function mirrorShape(shape: string): string {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0.3" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

/** A turtle from above, head up, centred on the origin. */
function drawTurtle(shell: string, skin: string, seam: string): string {
  return `<g fill="${skin}" stroke="${seam}" stroke-width="2.5" stroke-linejoin="round">
    ${mirrorShape('<path d="M55-100C130-165 225-95 262 12 205-35 150-62 85-45Z"/><path d="M50 95C100 100 122 150 100 180 65 172 38 145 30 120Z"/>')}
    <path d="M-30-110C-44-165-26-205 0-208 26-205 44-165 30-110Z"/>
    ${mirrorShape('<ellipse cx="25" cy="-176" rx="4" ry="8" fill="#14140f" stroke="none"/>')}
    <path d="M0-125C130-125 135 85 0 165-135 85-130-125 0-125Z" fill="${shell}"/>
    ${mirrorShape('<path fill="none" d="M0-108C108-108 112 72 0 143M30-104 22-70 36-44 22-18 36 8 22 34 32 58 16 84 26 122M0-70H22M0-18H22M0 34H22M0 84H16M36-44 74-56M36 8H80M32 58 60 74"/>')}
  </g>`;
}

const SAND = `${drawBackground('#efdfbb', '#d8bf90')}
  ${scatterShape(30, 1, '<ellipse rx="110" ry="16" fill="#8a6d3d" opacity="0.05"/>')}
  ${scatterShape(500, 5, '<circle r="2" fill="#8a6d3d" opacity="0.35"/>')}
  ${scatterShape(70, 9, '<ellipse rx="6" ry="3" fill="#fffaf0"/>')}`;

const LAGOON = `${drawBackground('#4fd0d2', '#0b6f96')}
  ${scatterShape(16, 13, '<ellipse rx="80" ry="52" fill="#0a4a5e" opacity="0.14"/>')}
  ${scatterShape(70, 17, '<path d="M-70 0Q-35-20 0 0T70 0" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity="0.16"/>')}`;

const BODY_PIT = `<ellipse cx="480" cy="420" rx="300" ry="170" fill="#f3e6c8"/>
  <ellipse cx="480" cy="420" rx="240" ry="125" fill="#c4a772"/>
  <ellipse cx="490" cy="438" rx="205" ry="98" fill="#d6bd8c"/>`;

const EGGSHELL =
  '<path d="M-20 0A20 20 0 0 0 20 0L12-10 5-2-4-13-11-3Z" fill="#fffdf5" stroke="#b49c6c"/>';

const CONTENT_BY_SCENE = {
  greenTurtle: `${LAGOON}<g transform="translate(480 380) rotate(35) scale(1.3)">${drawTurtle('#62592f', '#7d8460', '#d9d6a8')}</g>`,
  hawksbill: `${LAGOON}<g transform="translate(490 370) rotate(-55) scale(1.1 1.25)">${drawTurtle('#8a4a1c', '#59452c', '#eec873')}</g>`,
  track: `${SAND}<g transform="translate(560 -60) rotate(12)" fill="none" stroke="#a98b55" stroke-linecap="round">
    <path d="M0 0V880" stroke-width="70" opacity="0.25"/><path d="M0 0V880" stroke-width="5" stroke-dasharray="26 20"/>
    ${repeatShape(19, index => mirrorShape(`<path d="M55 ${index * 46}q70-8 135 32" stroke-width="15" opacity="0.7"/>`))}</g>`,
  nest: `${SAND}${BODY_PIT}<path d="M652 420 830 500 818 510 636 426Z" fill="#6b5530" opacity="0.3"/>
    <rect x="632" y="120" width="24" height="305" rx="4" fill="#86592f"/><path d="M630 150H658L745 185 700 190 728 222 658 180H630Z" fill="#e8542c"/>`,
  hatchlings: `${SAND}${scatterShape(15, 23, `<g transform="scale(0.27)">${drawTurtle('#25292c', '#33383b', '#8b9296')}</g>`)}
    <path d="M-20-20H980V70Q800 140 600 90T250 100-20 80Z" fill="#62c9cf" stroke="#fff" stroke-width="18"/>`,
  eggshells: `${SAND}${repeatShape(80, index => `<g transform="translate(${185 + (index % 10) * 66} ${125 + Math.floor(index / 10) * 66}) rotate(${computeNoise(index, 29) * 360})">${EGGSHELL}</g>`)}`,
  raidedNest: `${SAND}${BODY_PIT}<ellipse cx="490" cy="440" rx="95" ry="52" fill="#6b5530"/>${scatterShape(18, 31, EGGSHELL)}`,
};

export type PhotoScene = keyof typeof CONTENT_BY_SCENE;

/** Returns the scene as an SVG document. */
export function drawScene(scene: PhotoScene): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH_PX}" height="${SCENE_HEIGHT_PX}">${CONTENT_BY_SCENE[scene]}</svg>`;
}
