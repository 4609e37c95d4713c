import createEspeak from '@echogarden/espeak-ng-emscripten';
import { toEspeakPhrases } from './phrases.js';
import { addPrevoicing, PREVOICING_LEAD_MS } from './prevoicing.js';
import { formatVariantFile, getWordsPerMinute, VOICES } from './voices.js';

/** Where eSpeak looks up voice variants, in its in-memory file system. */
const VARIANT_DIRECTORY = '/usr/share/espeak-ng-data/voices/!v';
/** Leaves headroom, so that eSpeak's own limiter never distorts a peak. */
const VOLUME_PERCENT = 60;
const INT16_FULL_SCALE = 32768;

function synthesisePhrases(synthesiser, phrases, voiceSettings) {
  const sampleRate = synthesiser.get_samplerate();
  const samplesPerMs = sampleRate / 1000;
  const samples = [];
  const trace = [];
  const appendSilence = (durationMs) =>
    samples.push(...new Float32Array(Math.round(durationMs * samplesPerMs)));

  for (const { text, isPrevoiced, pitchRange, pauseMs } of phrases) {
    const startIndex = samples.length;
    if (isPrevoiced) appendSilence(PREVOICING_LEAD_MS);
    const offsetMs = samples.length / samplesPerMs;
    synthesiser.set_range(pitchRange);
    synthesiser.synthesize(text, (chunk, events) => {
      for (const sample of chunk) samples.push(sample / INT16_FULL_SCALE);
      for (const event of events.filter(({ type }) => type === 'phoneme')) {
        trace.push({ symbol: event.id, startMs: offsetMs + event.audio_position });
      }
    });
    if (isPrevoiced) addPrevoicing({ samples, sampleRate }, startIndex, voiceSettings);
    appendSilence(pauseMs);
  }
  return { samples: new Float32Array(samples), sampleRate, trace };
}

/** Loads eSpeak NG and registers the course's voices with it. */
export async function createEngine() {
  const espeak = await createEspeak();
  for (const [name, settings] of Object.entries(VOICES)) {
    espeak.FS.writeFile(`${VARIANT_DIRECTORY}/${name}`, formatVariantFile(name, settings));
  }
  const synthesiser = new espeak.eSpeakNGWorker();

  return {
    /**
     * Synthesises the output of `toPhonemes` as mono `{samples, sampleRate, trace}`. `trace` lists
     * the `{symbol, startMs}` of each phoneme that eSpeak produced; a pause has an empty symbol.
     */
    synthesisePhonemes(phonemes, voice) {
      if (!Object.hasOwn(VOICES, voice)) {
        throw new Error(`the voice "${voice}" is not defined in editor/engine/src/voices.js`);
      }
      synthesiser.set_voice(`sq+${voice}`);
      synthesiser.set_rate(getWordsPerMinute(VOICES[voice], phonemes));
      synthesiser.set_volume(VOLUME_PERCENT);
      return synthesisePhrases(synthesiser, toEspeakPhrases(phonemes), VOICES[voice]);
    },
  };
}
