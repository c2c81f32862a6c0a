// Synthesizes the chat sounds as 16-bit mono WAV files, which both platforms decode.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;
const HEADER_LENGTH = 44;
const ATTACK_SECONDS = 0.004;

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
  amplitude: number;
}

const SOUNDS: Record<string, Note[]> = {
  send: [
    { frequencyHz: 587.33, startSeconds: 0, durationSeconds: 0.1, amplitude: 0.2 },
    { frequencyHz: 880, startSeconds: 0.045, durationSeconds: 0.14, amplitude: 0.24 },
  ],
  receive: [
    { frequencyHz: 987.77, startSeconds: 0, durationSeconds: 0.22, amplitude: 0.3 },
    { frequencyHz: 739.99, startSeconds: 0.09, durationSeconds: 0.3, amplitude: 0.32 },
  ],
};

/** A marimba-like tone: a decaying sine wave with a short overtone two octaves above it. */
function sampleNote(note: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - note.startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > note.durationSeconds) return 0;

  const attack = Math.min(elapsedSeconds / ATTACK_SECONDS, 1);
  const decay = (1 - elapsedSeconds / note.durationSeconds) ** 3;
  const phase = 2 * Math.PI * note.frequencyHz * elapsedSeconds;
  const overtone = 0.25 * decay ** 3 * Math.sin(4 * phase);
  return note.amplitude * attack * decay * (Math.sin(phase) + overtone);
}

function mixNotes(notes: Note[]): number[] {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  return Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ), 0),
  );
}

function encodeWav(samples: number[]): Buffer {
  const dataLength = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_LENGTH + dataLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk length
  file.writeUInt16LE(1, 20); // PCM encoding
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_LENGTH + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(mixNotes(notes)));
}
