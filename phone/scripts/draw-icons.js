// Draws the app's mark, a ring with two reins running from it, into assets/ and public/.
const { Buffer } = require("node:buffer")
const { writeFileSync } = require("node:fs")
const { join } = require("node:path")
const { crc32, deflateSync } = require("node:zlib")

const STROKE = 0.03
const RING = { y: -0.14, radius: 0.13 }
const REIN = Array.from({ length: 121 }, (_, step) => {
  const along = step / 120
  return [0.065 + 0.05 * along + 0.15 * along ** 3, -0.027 + 0.32 * Math.sin(along * 1.35)]
})

/** How much of the pixel the mark covers. The mark is mirrored about its middle. */
function coverage(column, row, size, scale) {
  const x = Math.abs(column / size - 0.5) / scale
  const y = (row / size - 0.5) / scale
  let distance = Math.abs(Math.hypot(x, y - RING.y) - RING.radius)
  for (const [a, b] of REIN) distance = Math.min(distance, Math.sqrt((x - a) ** 2 + (y - b) ** 2))
  return Math.round(255 * Math.max(0, Math.min(1, (STROKE - distance) * size * scale + 0.5)))
}

function chunk(type, data) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)])
  bytes.writeUInt32BE(data.length)
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4)
  return bytes
}

function draw(name, size, { colourType, pixelAt }) {
  const pixels = []
  for (let row = 0; row < size; row++) {
    pixels.push(0)
    for (let column = 0; column < size; column++) pixels.push(...pixelAt(column, row, size))
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, colourType, 0, 0, 0])
  header.writeUInt32BE(size, 0)
  header.writeUInt32BE(size, 4)
  const file = [
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", header),
    chunk("IDAT", deflateSync(Buffer.from(pixels))),
    chunk("IEND", Buffer.alloc(0)),
  ]
  writeFileSync(join(module.path, "..", name), Buffer.concat(file))
}

const icon = { colourType: 2, pixelAt: (...place) => Array(3).fill(coverage(...place, 1)) }
const mark = { colourType: 6, pixelAt: (...place) => [255, 255, 255, coverage(...place, 0.7)] }
draw("assets/icon.png", 1024, icon)
draw("assets/mark.png", 1024, mark)
for (const size of [192, 512]) draw(`public/icon-${size}.png`, size, icon)
