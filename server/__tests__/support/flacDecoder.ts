import assert from "node:assert/strict";

/** Reads bits, most significant first. */
class Bits {
  position = 0;
  constructor(private bytes: Uint8Array) {}

  bit() {
    const at = this.position++;
    return (this.bytes[at >> 3] >> (7 - (at & 7))) & 1;
  }
  unsigned(count) {
    let value = 0;
    while (count > 0) {
      const left = 8 - (this.position & 7);
      const take = Math.min(left, count);
      value =
        (value << take) |
        ((this.bytes[this.position >> 3] >> (left - take)) & ((1 << take) - 1));
      this.position += take;
      count -= take;
    }
    return value;
  }
  signed(count) {
    return count === 0
      ? 0
      : (this.unsigned(count) << (32 - count)) >> (32 - count);
  }
  unary() {
    let zeros = 0;
    while (!this.bit()) zeros++;
    return zeros;
  }
}

const FIXED_PREDICTORS = [[], [1], [2, -1], [3, -3, 1], [4, -6, 4, -1]];

function readResidual(bits, samples, order) {
  const width = 4 + bits.unsigned(2);
  const partitions = 1 << bits.unsigned(4);
  for (let partition = 1, i = order; partition <= partitions; partition++) {
    const rice = bits.unsigned(width);
    assert.notEqual(rice, (1 << width) - 1, "escaped partitions aren't read");
    for (; i < (partition * samples.length) / partitions; i++) {
      const folded = (bits.unary() << rice) | bits.unsigned(rice);
      samples[i] = (folded >>> 1) ^ -(folded & 1);
    }
  }
}

function readSubframe(bits, samples, depth) {
  const type = bits.unsigned(7);
  const wasted = bits.bit() ? bits.unary() + 1 : 0;
  depth -= wasted;
  const order = type === 1 ? samples.length : type >= 32 ? type - 31 : type - 8;
  for (let i = 0; i < order; i++) samples[i] = bits.signed(depth);

  if (type === 0) samples.fill(bits.signed(depth));
  if (type >= 8) {
    let weights = FIXED_PREDICTORS[order];
    let shift = 0;
    if (type >= 32) {
      const precision = bits.unsigned(4) + 1;
      shift = bits.signed(5);
      weights = Array.from({ length: order }, () => bits.signed(precision));
    }
    readResidual(bits, samples, order);
    const scale = 2 ** -shift;
    for (let i = order; i < samples.length; i++) {
      let sum = 0;
      for (let j = 0; j < order; j++) sum += weights[j] * samples[i - 1 - j];
      samples[i] += Math.floor(sum * scale);
    }
  }
  if (wasted) for (let i = 0; i < samples.length; i++) samples[i] <<= wasted;
}

/** Reads one frame into the channels at `start`, and returns its length. */
function readFrame(bits, channels, start) {
  assert.equal(bits.unsigned(15), 0x7ffc, "a frame starts with its sync code");
  bits.bit();
  const [sizeCode, , layout] = [4, 4, 4, 4].map((count) =>
    bits.unsigned(count),
  );
  const extraBytes = Math.max(0, Math.clz32(~(bits.unsigned(8) << 24)) - 1);
  bits.position += 8 * extraBytes;
  const size =
    sizeCode >= 8 ? 1 << sizeCode : bits.unsigned(8 * (sizeCode - 5)) + 1;
  bits.position += 8;

  const [a, b] = channels.map((channel) =>
    channel.subarray(start, start + size),
  );
  readSubframe(bits, a, layout === 9 ? 17 : 16);
  readSubframe(bits, b, layout === 8 || layout === 10 ? 17 : 16);
  for (let i = 0; i < size; i++) {
    if (layout === 9) a[i] += b[i];
    if (layout === 10) a[i] = (((a[i] << 1) | (b[i] & 1)) + b[i]) >> 1;
    if (layout === 8 || layout === 10) b[i] = a[i] - b[i];
  }
  bits.position = 8 * (Math.ceil(bits.position / 8) + 2);
  return size;
}

/** Decodes 16-bit stereo FLAC, as libFLAC writes it, to samples between -1 and 1. Node has no decoder. */
export function decodeFlac(bytes: Buffer) {
  assert.equal(String(bytes.subarray(0, 4)), "fLaC");
  const bits = new Bits(bytes);
  bits.position = 8 * 18;
  const [rate, channelCode, depthCode, , frames] = [20, 3, 5, 4, 32].map(
    (count) => bits.unsigned(count),
  );
  assert.deepEqual([channelCode + 1, depthCode + 1], [2, 16]);

  bits.position = 32;
  for (let last = 0; !last;) {
    last = bits.unsigned(8) >> 7;
    const length = bits.unsigned(24);
    bits.position += 8 * length;
  }
  const channels = [new Int32Array(frames), new Int32Array(frames)];
  let decoded = 0;
  while (bits.position < 8 * bytes.length)
    decoded += readFrame(bits, channels, decoded);
  assert.equal(decoded, frames);
  return {
    rate,
    channels: channels.map((channel) =>
      new Float32Array(channel).map((value) => value / 32_768),
    ),
  };
}
