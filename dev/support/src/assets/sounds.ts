const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 30_000;
const WAV_HEADER_BYTES = 44;
/** A tone that starts or ends abruptly clicks. */
const FADE_SAMPLE_COUNT = 250;

interface Tone {
  /** Zero for silence. */
  readonly frequencyHz: number;
  readonly durationSeconds: number;
}

function createTones(frequenciesHz: number[], durationSeconds: number): Tone[] {
  return frequenciesHz.map((frequencyHz) => ({ frequencyHz, durationSeconds }));
}

/** A rising chime, a double beep and a two-tone siren: distinct over engine noise. */
export const SOUNDS = {
  order: createTones([784, 988, 1175], 0.22),
  warning: createTones([880, 0, 880], 0.2),
  alarm: createTones([1400, 1000, 1400, 1000, 1400, 1000, 1400, 1000], 0.18),
};

function synthesizeTone({ frequencyHz, durationSeconds }: Tone): number[] {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_value, index) => {
    const edgeDistance = Math.min(index, sampleCount - index);
    const gain = Math.min(1, edgeDistance / FADE_SAMPLE_COUNT);
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(phase));
  });
}

/** Encodes `tones` as a mono 16-bit PCM WAV file. */
export function encodeWav(tones: readonly Tone[]): Buffer {
  const samples = Int16Array.from(tones.flatMap(synthesizeTone));
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
