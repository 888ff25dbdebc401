export const decibels = (power) => 10 * Math.log10(power);
export const mean = (values) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function powerOf(samples) {
  let sum = 0;
  for (let i = 0; i < samples.length; i++) sum += samples[i] * samples[i];
  return sum / samples.length;
}

/** The power of each run of `length` samples. */
export const envelopeOf = (samples, length) =>
  Array.from({ length: Math.floor(samples.length / length) }, (_, i) =>
    powerOf(samples.subarray(i * length, (i + 1) * length)),
  );

function biquad(samples, [b0, b1, b2], [a0, a1, a2]) {
  const out = new Float32Array(samples.length);
  for (let i = 2; i < samples.length; i++) {
    const fed = b0 * samples[i] + b1 * samples[i - 1] + b2 * samples[i - 2];
    out[i] = (fed - a1 * out[i - 1] - a2 * out[i - 2]) / a0;
  }
  return out;
}

const poles = (k, q) => [1 + k / q + k * k, 2 * (k * k - 1), 1 - k / q + k * k];

/** Ungated loudness by ITU-R BS.1770, with the standard's filters worked out for this rate. */
export function loudnessOf(channels, rate) {
  const k = Math.tan((Math.PI * 1681.974) / rate);
  const [high, band] = [1.584865, (1.258721 * k) / 0.707175];
  const shelf = [high + band + k * k, 2 * (k * k - high), high - band + k * k];
  const lowCut = poles(Math.tan((Math.PI * 38.135) / rate), 0.500327);
  const powers = channels.map((samples) =>
    powerOf(
      biquad(biquad(samples, shelf, poles(k, 0.707175)), [1, -2, 1], lowCut),
    ),
  );
  return -0.691 + decibels(powers[0] + powers[1]);
}

/** Decibels lost through a fourth-order Butterworth high-pass at 450 Hz, which stands for a phone's speaker. */
export function speakerLossOf(channels, rate) {
  const k = Math.tan((Math.PI * 450) / rate);
  const passed = channels.map((samples) =>
    [0.5412, 1.3066].reduce(
      (signal, q) => biquad(signal, [1, -2, 1], poles(k, q)),
      samples,
    ),
  );
  return decibels(mean(channels.map(powerOf)) / mean(passed.map(powerOf)));
}

/** Power for each hertz at one frequency: Goertzel's algorithm, averaged over Hann windows. */
export function densityAt(samples, rate, hz) {
  const window = Float32Array.from(
    { length: 2048 },
    (_, i) => Math.sin((Math.PI * i) / 2048) ** 2,
  );
  const factor = 2 * Math.cos((2 * Math.PI * hz) / rate);
  const powers = [];
  for (let start = 0; start + 2048 <= samples.length; start += 2048) {
    let a = 0;
    let b = 0;
    for (let i = 0; i < 2048; i++) {
      const next = window[i] * samples[start + i] + factor * a - b;
      b = a;
      a = next;
    }
    powers.push(a * a + b * b - factor * a * b);
  }
  return decibels(mean(powers));
}

/** How sharply the wave bends at each sample of a loop. A click is a bend unlike those around it. */
export function bendsOf(samples) {
  const { length } = samples;
  return samples.map((value, i) =>
    Math.abs(
      value -
        2 * samples[(i + length - 1) % length] +
        samples[(i + length - 2) % length],
    ),
  );
}
