// These functions return SVG path data. Joining many shapes into one path keeps the number of
// native views in a cover small.

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 240;
export const GROUND_Y = 228;

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** A rectangle with a semicircular top. */
export function drawArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

export function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** A hipped roof that overhangs a wall whose top edge starts at `x`, `y`. */
export function drawRoof(x: number, y: number, width: number, height: number): string {
  return `M${x - 4} ${y}l${height} ${-height}h${width + 8 - 2 * height}l${height} ${height}z`;
}

export function drawCypress(x: number, baseY: number, height: number): string {
  const spread = height * 0.3;
  return `M${x} ${baseY}c${-spread} 0 ${-spread * 0.6} ${-height * 0.7} 0 ${-height}c${spread * 0.6} ${height * 0.3} ${spread} ${height} 0 ${height}z`;
}

export function drawPine(x: number, baseY: number, height: number): string {
  return [0, 1, 2]
    .map((tier) => {
      const halfWidth = height * (0.27 - tier * 0.055);
      const tierY = baseY - tier * height * 0.26;
      return `M${x - halfWidth} ${tierY}l${halfWidth} ${-height * 0.48}l${halfWidth} ${height * 0.48}z`;
    })
    .join('');
}

export function drawCloud(x: number, y: number): string {
  return `M${x} ${y}a7 7 0 0 1 3-13a11 11 0 0 1 20-4a9 9 0 0 1 14 6a5.5 5.5 0 0 1 2 11z`;
}

/** Calls `drawCell` for each cell of a grid and joins the results. */
export function drawGrid(
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => string,
): string {
  return Array.from({ length: columnCount * rowCount }, (_, index) =>
    drawCell(index % columnCount, Math.floor(index / columnCount)),
  ).join('');
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function pickCyclic<Item>(items: readonly [Item, ...Item[]], index: number): Item {
  return items[index % items.length] ?? items[0];
}

/** A map pin whose round head is centred on `x`, `y`. */
export function drawPin(x: number, y: number, radius: number): string {
  const tipY = y + radius * 1.75;
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0Q${x + radius} ${y + radius * 0.75} ${x} ${tipY}Q${x - radius} ${y + radius * 0.75} ${x - radius} ${y}z`;
}

export function drawRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}z`
  );
}

export function drawStar(centerX: number, centerY: number, radius: number): string {
  const points = Array.from({ length: 10 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius / 2;
    const angle = (index * Math.PI) / 5;
    return `${centerX + distance * Math.sin(angle)} ${centerY - distance * Math.cos(angle)}`;
  });
  return `M${points.join('L')}z`;
}
