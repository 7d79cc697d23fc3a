import {range} from 'es-toolkit';

/** SVG elements on a canvas of 400 by 300. */
export type Picture = string;

const drawRepeated = (count: number, drawItem: (index: number) => string): string =>
  range(count).map(drawItem).join('');

const drawBackground = (topColor: string, bottomColor: string): string => `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>
  <rect width="400" height="300" fill="url(#background)"/>`;

const drawLilacSprig = (x: number, y: number): string => {
  const colors = ['#B794E8', '#8E63D2', '#D6BFF5'];
  const florets = drawRepeated(42, index => {
    const radius = Math.sqrt(index) * 4;
    const floretX = x + Math.cos(index * 2.4) * radius;
    const floretY = y + Math.sin(index * 2.4) * radius * 1.45;
    return `<circle cx="${floretX}" cy="${floretY}" r="6" fill="${colors[index % 3]}"/>`;
  });
  return `<path d="M200 200 L${x} ${y}" stroke="#55803C" stroke-width="4"/>${florets}`;
};

const drawTree = (x: number, y: number, scale: number): string => `
  <g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="-6" y="-60" width="12" height="62" rx="3" fill="#7A5638"/>
    <circle cx="-24" cy="-70" r="30" fill="#4F9152"/><circle cx="24" cy="-72" r="30" fill="#448549"/>
    <circle cy="-98" r="34" fill="#62A660"/>
  </g>`;

const drawTeaGlass = (x: number): string => `
  <g transform="translate(${x} 170)">
    <path d="M0 0 H38 L33 60 H5 Z" fill="#FFFFFF" opacity="0.7"/>
    <path d="M3 14 H35 L31 57 H7 Z" fill="#D99A2B"/>
    <ellipse cx="26" cy="2" rx="7" ry="13" fill="#4F9152" transform="rotate(25 26 2)"/>
    <path d="M12 -12 q-8 -12 0 -22 t0 -22" fill="none" stroke="#FFFFFF" stroke-width="3"/>
  </g>`;

export const GARDEN: Picture = `${drawBackground('#9FD3F5', '#F1F9E8')}
  <circle cx="290" cy="62" r="28" fill="#FFE08A"/>
  <ellipse cx="70" cy="270" rx="260" ry="100" fill="#A6D48A"/>
  <ellipse cx="340" cy="300" rx="300" ry="100" fill="#86C272"/>
  ${drawTree(105, 215, 1.25)}${drawTree(335, 215, 0.8)}
  ${drawRepeated(3, index => `<rect x="170" y="${186 + index * 15}" width="120" height="10" rx="4" fill="#B87A45"/>`)}
  <path d="M184 186 V256 M276 186 V256" stroke="#6B4A2F" stroke-width="7"/>
  ${drawRepeated(16, index => `<circle cx="${12 + index * 25}" cy="${272 + (index % 3) * 8}" r="5" fill="${index % 2 ? '#FFFFFF' : '#F7A8C4'}"/>`)}`;

export const BOUQUET: Picture = `${drawBackground('#FFF1DC', '#FBD9DF')}
  <rect y="245" width="400" height="55" fill="#C99A6B"/>
  ${drawLilacSprig(140, 112)}${drawLilacSprig(262, 108)}${drawLilacSprig(200, 72)}
  <path d="M178 168 H222 Q216 190 238 220 Q246 268 200 268 Q154 268 162 220 Q184 190 178 168" fill="#2D74B8"/>`;

export const MINT_TEA: Picture = `${drawBackground('#8FD0C6', '#D9F1EA')}
  <rect y="205" width="400" height="95" fill="#B5583C"/>
  <ellipse cx="200" cy="232" rx="165" ry="32" fill="#E7C36A"/>
  <path d="M104 150 q-46 4 -6 56 M180 196 q34 -8 34 -62" fill="none" stroke="#8E97A8" stroke-width="10"/>
  <ellipse cx="142" cy="184" rx="50" ry="48" fill="#B6BECC"/>
  <path d="M112 146 Q142 78 172 146 Z" fill="#9FA8B8"/><circle cx="142" cy="106" r="8" fill="#8E97A8"/>
  ${drawTeaGlass(232)}${drawTeaGlass(286)}`;

export const SAILING_BOAT: Picture = `${drawBackground('#F9C98F', '#F08F86')}
  <circle cx="120" cy="178" r="44" fill="#FFF0B8"/><rect y="190" width="400" height="110" fill="#3C6FA8"/>
  ${drawRepeated(5, index => `<rect x="${80 + index * 7}" y="${202 + index * 15}" width="${80 - index * 14}" height="4" rx="2" fill="#FFE3A3"/>`)}
  <path d="M250 70 V208 H188 Z" fill="#FFFFFF"/><path d="M257 96 V208 H306 Z" fill="#FDE8E8"/>
  <path d="M180 215 H316 L292 243 H202 Z" fill="#5B3A2E"/>`;

export const CAKE: Picture = `${drawBackground('#E4D8FA', '#FDEFF6')}
  ${drawRepeated(10, index => `<path d="M${index * 40} 0 h40 l-20 40 Z" fill="${['#F08F86', '#FFD36E', '#7CC4B8'][index % 3]}"/>`)}
  <rect y="240" width="400" height="60" fill="#7FA8D6"/><ellipse cx="200" cy="248" rx="122" ry="16" fill="#FFFFFF"/>
  <rect x="108" y="160" width="184" height="86" rx="14" fill="#D9965B"/>
  ${drawRepeated(7, index => `<circle cx="${122 + index * 26}" cy="168" r="17" fill="#FFF6EA"/>`)}
  ${drawRepeated(4, index => `<rect x="${152 + index * 30}" y="116" width="7" height="38" fill="#6F42C8"/><ellipse cx="${155.5 + index * 30}" cy="105" rx="5" ry="9" fill="#FFB02E"/>`)}`;

export const CHEST_X_RAY: Picture = `${drawBackground('#05080D', '#101822')}
  <path d="M176 0 H224 Q228 30 320 48 L300 300 H100 L80 48 Q172 30 176 0" fill="#55626F"/>
  <ellipse cx="156" cy="160" rx="40" ry="98" fill="#151D26"/><ellipse cx="244" cy="160" rx="40" ry="98" fill="#151D26"/>
  <ellipse cx="216" cy="200" rx="42" ry="46" fill="#8E9AA6"/>
  ${drawRepeated(8, index => `<path d="M112 ${96 + index * 22} q30 -44 88 -28 q58 -16 88 28" fill="none" stroke="#D5DDE4" stroke-width="6" opacity="0.45"/>`)}
  ${drawRepeated(15, index => `<rect x="190" y="${index * 20}" width="20" height="17" rx="4" fill="#C6CFD8"/>`)}`;

type PortraitColors = {skin: string; hair: string; clothes: string};

export const drawPortrait = (
  {skin, hair, clothes}: PortraitColors,
  hairLength: number,
): Picture => `
  ${drawBackground('#DCEBFA', '#F4ECFC')}
  <ellipse cx="200" cy="320" rx="120" ry="100" fill="${clothes}"/>
  <rect x="124" y="42" width="152" height="${hairLength}" rx="76" fill="${hair}"/>
  <ellipse cx="200" cy="146" rx="60" ry="78" fill="${skin}"/>
  <g fill="none" stroke="#4A3428" stroke-width="4" stroke-linecap="round">
    <circle cx="175" cy="138" r="18"/><circle cx="225" cy="138" r="18"/>
    <path d="M193 136 H207 M169 139 q6 -6 12 0 M219 139 q6 -6 12 0 M180 184 q20 16 40 0"/>
  </g>`;
