/** SVG path data. Many shapes share one path, because every SVG element is a native view. */

const formatLength = (length) => Math.round(length * 10) / 10;

/** Returns path data that moves to a point. The shapes below continue from it. */
export function createMove(x, y) {
  return `M${formatLength(x)} ${formatLength(y)}`;
}

/** Returns a rounded rectangle whose top left corner is the current point. */
export function createRoundedRectangle(width, height, cornerRadius) {
  const radius = formatLength(Math.min(cornerRadius, width / 2, height / 2));
  const innerWidth = formatLength(width - 2 * radius);
  const innerHeight = formatLength(height - 2 * radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `m${radius} 0h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function createCircle(x, y, radius) {
  return (
    createMove(x - radius, y - radius) + createRoundedRectangle(2 * radius, 2 * radius, radius)
  );
}

export function createLine(x, y, width, height) {
  return `${createMove(x, y)}l${formatLength(width)} ${formatLength(height)}`;
}

/** The corners of a symbol for scale degrees 2 to 7, in a square from -1 to 1. */
const DEGREE_POLYGONS = {
  1: '0,-1.1 1.1,.9 -1.1,.9',
  2: '-.85,-.85 .85,-.85 .85,.85 -.85,.85',
  3: '0,-1.2 1.2,0 0,1.2 -1.2,0',
  4: '-.3,-1.1 .3,-1.1 .3,-.3 1.1,-.3 1.1,.3 .3,.3 .3,1.1 -.3,1.1 -.3,.3 -1.1,.3 -1.1,-.3 -.3,-.3',
  5: '-1.1,-.9 1.1,-.9 0,1.1',
  6: '.4,-1.1 1.1,-1.1 -.4,1.1 -1.1,1.1',
};

/** Returns the symbol of a scale degree, the cue that does not rely on color. The tonic is a dot. */
export function createDegreeSymbol(degree, x, y, radius) {
  if (degree === 0) {
    return createCircle(x, y, radius);
  }
  const corners = DEGREE_POLYGONS[degree].split(' ').map((corner) => {
    const [cornerX, cornerY] = corner.split(',');
    return `${formatLength(x + cornerX * radius)} ${formatLength(y + cornerY * radius)}`;
  });
  return `M${corners.join('L')}z`;
}

export function appendPath(pathsByColor, color, path) {
  pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
}
