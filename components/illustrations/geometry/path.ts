export type Point = readonly [x: number, y: number];

/** `angle` is in radians, clockwise from vertical. `bend` displaces x in proportion to y squared. */
export type Placement = { origin: Point; angle: number; length: number; width: number; bend: number };

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** `points` is a start point followed by three points for each cubic Bézier segment. */
export function traceCurve(points: readonly Point[]): string {
  const [start, ...controlPoints] = points.map(formatPoint);
  return `M${start}C${controlPoints.join(" ")}`;
}

/** Maps `points` from unit space, where the base is (0, 0) and the tip is (0, 1), to scene coordinates. */
export function placePoints(points: readonly Point[], placement: Placement): Point[] {
  const { origin, angle, length, width, bend } = placement;
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  return points.map(([x, y]) => {
    const across = x * width + bend * y * y * length;
    const along = y * length;
    return [origin[0] + across * cosine + along * sine, origin[1] + across * sine - along * cosine];
  });
}

export function offsetPoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.sin(angle) * distance, y - Math.cos(angle) * distance];
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const left = formatPoint([x - radiusX, y]);
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 1 `;
  return `M${left}${arc}${formatPoint([x + radiusX, y])}${arc}${left}Z`;
}

export function traceRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1 `;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc}${right} ${y + radius}V${bottom - radius}` +
    `${arc}${right - radius} ${bottom}H${x + radius}${arc}${x} ${bottom - radius}V${y + radius}` +
    `${arc}${x + radius} ${y}Z`
  );
}

export function traceSparkle(x: number, y: number, radius: number): string {
  const control = `Q${x} ${y} `;
  return (
    `M${x} ${y - radius}${control}${x + radius} ${y}${control}${x} ${y + radius}` +
    `${control}${x - radius} ${y}${control}${x} ${y - radius}Z`
  );
}

export function repeatPath(count: number, tracePath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => tracePath(index)).join("");
}
