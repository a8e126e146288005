import sharp from 'sharp';

const GAP = 36;
const CORNER = 36;

/** Rounds the corners, and draws an edge that shows on a dark page too. */
function framed(shot: Buffer, width: number, height: number) {
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="${CORNER}" ${paint}/></svg>`,
    );
  return sharp(shot)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="dimgray" stroke-width="3"') },
    ])
    .toBuffer();
}

/** Saves screenshots of one size side by side. A palette keeps the file small. */
export async function saveSideBySide(shots: Buffer[], file: string) {
  const { width, height } = await sharp(shots[0]).metadata();
  const frames = await Promise.all(shots.map((shot) => framed(shot, width, height)));
  const step = width + GAP;
  const { size } = await sharp({
    create: { width: shots.length * step - GAP, height, channels: 4, background: 'transparent' },
  })
    .composite(frames.map((input, index) => ({ input, left: index * step, top: 0 })))
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(file);
  console.log(`${file}: ${Math.round(size / 1000)} kB`);
}
