import sharp from 'sharp';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const wave = (y, fill, shift = 0) => `<path d="M${-shift} ${y} ${'q25 18 50 0 '.repeat(14)} V400 H0Z" fill="${fill}"/>`;

const paintTin = (x, y, colour) => `
  <g transform="translate(${x} ${y})">
    <rect width="150" height="150" rx="6" fill="#DDE3EA"/>
    <rect x="-5" y="-6" width="160" height="14" rx="5" fill="#9AA5B1"/>
    <rect y="38" width="150" height="84" fill="${colour}"/>
    <path d="M75 54 q24 30 14 44 a18 18 0 0 1 -28 0 q-10 -14 14 -44" fill="#FFFFFF"/>
  </g>`;

const SCENES = {
  launch: `
    <rect width="600" height="400" fill="#CFE6FA"/>
    <circle cx="90" cy="80" r="42" fill="#FFD166"/>
    ${repeat(12, (box) => `<rect x="${330 + (box % 6) * 46}" y="${box < 6 ? 122 : 92}" width="43" height="27" fill="${['#C8553D', '#2A7F9E', '#E9C46A', '#5B7083'][(box * 3) % 4]}"/>`)}
    <path d="M250 150 H600 V290 H310Z" fill="#1F2F45"/>
    ${wave(262, '#4A90D9')}
    <rect x="196" y="170" width="5" height="50" fill="#1F2F45"/>
    <path d="M150 215 h100 l28 62 H150Z" fill="#FFFFFF"/>
    ${repeat(3, (pane) => `<rect x="${162 + pane * 30}" y="229" width="22" height="20" rx="3" fill="#1F2F45"/>`)}
    <rect x="84" y="243" width="52" height="34" fill="#B9854F"/>
    <path d="M60 275 H350 l-46 62 H72Z" fill="#F26B21"/>
    ${wave(318, '#1F66C1', 25)}${wave(362, '#124A9C')}`,
  rope: `
    <rect width="600" height="400" fill="#F3E9D7"/>
    <path d="M420 200 Q420 350 620 330" fill="none" stroke="#0E7C86" stroke-width="26"/>
    ${repeat(5, (turn) => `<g fill="none" stroke-width="26"><circle cx="260" cy="200" r="${40 + turn * 30}" stroke="#0E7C86"/><circle cx="260" cy="200" r="${40 + turn * 30}" stroke="#7FD1CF" stroke-dasharray="5 14"/></g>`)}`,
  paint: `
    <rect width="600" height="400" fill="#FFE8A3"/>
    <rect y="350" width="600" height="50" fill="#3D4852"/>
    ${paintTin(135, 205, '#B23A2E')}${paintTin(315, 205, '#1F7A4D')}${paintTin(225, 48, '#1F4FA8')}`,
};

/** A file to upload, with one of the scenes above. */
export async function drawBannerImage(scene) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">${SCENES[scene]}</svg>`;
  return { name: `${scene}.png`, mime: 'image/png', bytes: await sharp(Buffer.from(svg)).png().toBuffer() };
}
