import sharp from 'sharp';

const STOREFRONT_COLORS = [
  { sky: '#BFE3FF', wall: '#F7C948', trim: '#C8321F' },
  { sky: '#FFD9B8', wall: '#3FB6A8', trim: '#0B2470' },
  { sky: '#27356B', wall: '#F0609E', trim: '#4A1A6B' },
] as const;

function renderJpeg(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" font-weight="bold" text-anchor="middle">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;');
}

/** Draws a painted storefront with `name` on its sign. */
export function drawStorefront(name: string, variantIndex: number): Promise<Buffer> {
  const { sky, wall, trim } = STOREFRONT_COLORS[variantIndex % 3] ?? STOREFRONT_COLORS[0];
  const awning = Array.from(
    { length: 12 },
    (_, index) =>
      `<path d="M${90 + index * 60} 250h60v50a30 30 0 0 1-60 0z" fill="${index % 2 ? '#FFF' : trim}"/>`,
  );
  return renderJpeg(
    900,
    600,
    `<rect width="900" height="600" fill="${sky}"/>
    <circle cx="40" cy="330" r="130" fill="#0B7A5B"/><circle cx="870" cy="370" r="120" fill="#4CC38A"/>
    <rect x="110" y="110" width="680" height="440" fill="${wall}"/>
    <rect x="90" y="90" width="720" height="30" rx="8" fill="${trim}"/>
    <rect x="190" y="150" width="520" height="80" rx="14" fill="#FFF"/>
    <text x="450" y="204" font-size="38" fill="${trim}">${escapeXml(name)}</text>
    <g fill="#DDF1FF" stroke="${trim}" stroke-width="10">
      <rect x="150" y="320" width="190" height="160"/><rect x="560" y="320" width="190" height="160"/>
      <rect x="390" y="320" width="120" height="230"/>
    </g>
    ${awning.join('')}
    <rect y="545" width="900" height="55" fill="#8C93A6"/>`,
  );
}

export function drawCertificate(name: string): Promise<Buffer> {
  const lines = [300, 350, 400, 450].map(
    (y) => `<rect x="90" y="${y}" width="420" height="12" fill="#DDE3F0"/>`,
  );
  return renderJpeg(
    600,
    780,
    `<rect width="600" height="780" fill="#FFFDF6" stroke="#0B2470" stroke-width="28"/>
    <text x="300" y="140" font-size="30" fill="#0B2470">Sample business certificate</text>
    <text x="300" y="220" font-size="26">${escapeXml(name)}</text>
    ${lines.join('')}
    <circle cx="440" cy="630" r="64" fill="#F2C65C"/>`,
  );
}
