// The generated sleeve of a record that has no cover: SVG path data that native SVG, the DOM and a canvas all draw.

export const SLEEVE_SIZE = 100

// Each palette is [background, primary, secondary].
const PALETTES = [
  ['#2b8fd6', '#fbf3d9', '#f2617e'],
  ['#452f91', '#f2b632', '#e2552b'],
  ['#e9dfbf', '#23211d', '#a0854f'],
  ['#27473b', '#e9dfc4', '#d9932f'],
  ['#0f2d4b', '#3b9bc6', '#e6eef4'],
  ['#c5cdd8', '#263450', '#b3303c'],
  ['#7c2b12', '#e8862a', '#f7d088'],
  ['#1b1b1b', '#d92e25', '#3b9bc6'],
  ['#f0c8b8', '#8c2f39', '#fbf3d9'],
  ['#e3b23c', '#23211d', '#fbf3d9'],
  ['#14626b', '#f4a259', '#f4e9cd'],
  ['#3a1f3d', '#e98aa5', '#9ad1c4']
]

function createCirclePath (x, y, radius) {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0z`
}

function createRectanglePath (x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}z`
}

function createWavePath (y, amplitude) {
  return `M0 ${y}q25 ${-amplitude} 50 0t50 0v3q-25 ${amplitude} -50 0t-50 0z`
}

// Each motif maps a variation from 0 to 7 to its paths, which are filled alternately with primary and secondary.
const MOTIFS = [
  (variation) => [
    [0, 1, 2, 3, 4].map((index) => createRectanglePath(0, 56 + index * 9, 100, 2 + index * 1.4)).join(''),
    createCirclePath(28 + variation * 6, 30, 16)
  ],
  (variation) => [42, 34, 26, 18, 10, 4].map((radius, index) => createCirclePath(50, 50 + index * (variation % 4) * 1.5, radius)),
  (variation) => [`M26 88L${38 + variation} 14L56 88z`, 'M52 88Q84 66 64 26Q94 52 78 88z'],
  (variation) => [[26, 37, 48, 70, 81].map((y) => createWavePath(y - 4, 14 + variation * 2)).join(''), createWavePath(55, 14 + variation * 2)],
  (variation) => {
    const bars = [0, 1, 2, 3, 4, 5, 6].map((index) => {
      const height = 38 + ((index + 2) * (variation + 3) * 7) % 43
      return createRectanglePath(10 + index * 12, 100 - height, 8, height)
    })
    return [bars.join(''), bars[variation % bars.length]]
  },
  (variation) => ['M50 14L86 50L50 86L14 50z', `M50 ${40 - variation}L${60 + variation} 50L50 ${60 + variation}L${40 - variation} 50z`],
  (variation) => {
    const squares = [[12, 12], [52, 12], [12, 52], [52, 52]].map(([x, y]) => createRectanglePath(x, y, 36, 36))
    return [squares.join(''), squares[variation % squares.length]]
  },
  (variation) => [createCirclePath(50, 44, 24 + variation), `M0 100V78L${24 + variation * 2} 54L56 76L76 62L100 82V100z`],
  (variation) => [76, 58, 40, 22].map((width) => `M${50 - width / 2} 100V${50 + variation}a1 1 0 0 1 ${width} 0V100z`)
]

/** 32-bit FNV-1a, with a final mix so that similar titles differ in every bit. */
function getTextHash (text) {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 0
}

/** Returns `{ backgroundColor, shapes: [{ path, color }] }` in a square of SLEEVE_SIZE units. */
export function getSleeve ({ artist, title }) {
  const hash = getTextHash(`${artist}\n${title}`)
  const [backgroundColor, ...shapeColors] = PALETTES[hash % PALETTES.length]
  const paths = MOTIFS[(hash >>> 8) % MOTIFS.length]((hash >>> 20) % 8)
  return { backgroundColor, shapes: paths.map((path, index) => ({ path, color: shapeColors[index % 2] })) }
}
