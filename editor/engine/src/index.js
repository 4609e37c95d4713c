import createEspeak from '@echogarden/espeak-ng-emscripten';
import { toEspeakMarkup } from './markup.js';
import { formatVariantFile, getWordsPerMinute, VOICES } from './voices.js';

/** Where eSpeak looks up voice variants, in its in-memory file system. */
const VARIANT_DIRECTORY = '/usr/share/espeak-ng-data/voices/!v';
/** Percent. It leaves headroom, so that eSpeak's own limiter never distorts a peak. */
const VOLUME = 45;
const INT16_FULL_SCALE = 32768;

/** Loads eSpeak NG and registers the course's voices with it. */
export async function createEngine() {
  const espeak = await createEspeak();
  for (const [name, settings] of Object.entries(VOICES)) {
    espeak.FS.writeFile(`${VARIANT_DIRECTORY}/${name}`, formatVariantFile(name, settings));
  }
  const synthesiser = new espeak.eSpeakNGWorker();

  return {
    /**
     * Synthesises the output of `toPhonemes` as mono audio. `trace` lists the `{symbol, startMs}`
     * of each phoneme that eSpeak produced; a pause has an empty symbol.
     */
    synthesisePhonemes(phonemes, voice) {
      if (!Object.hasOwn(VOICES, voice)) {
        throw new Error(`the voice "${voice}" is not defined in editor/engine/src/voices.js`);
      }
      synthesiser.set_voice(`sq+${voice}`);
      synthesiser.set_rate(getWordsPerMinute(VOICES[voice], phonemes));
      synthesiser.set_volume(VOLUME);

      const chunks = [];
      const events = [];
      synthesiser.synthesize(toEspeakMarkup(phonemes), (chunk, chunkEvents) => {
        chunks.push(Buffer.from(chunk.buffer));
        events.push(...chunkEvents);
      });
      return {
        samples: decodePcm(Buffer.concat(chunks)),
        sampleRate: synthesiser.get_samplerate(),
        trace: events
          .filter((event) => event.type === 'phoneme')
          .map((event) => ({ symbol: event.id, startMs: event.audio_position })),
      };
    },
  };
}

function decodePcm(bytes) {
  const integers = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  return new Float32Array(integers).map((sample) => sample / INT16_FULL_SCALE);
}
