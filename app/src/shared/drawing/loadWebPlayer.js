import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { Asset } from 'expo-asset';
import { LottiePlayer } from './LottiePlayer';

/**
 * Readies Lottie with our own copy of its engine. The player turns to a public CDN when its engine
 * fails to load, so it is only handed one that has already arrived and compiled.
 */
export async function loadWebPlayer() {
  const response = await fetch(Asset.fromModule(wasm).uri);
  const engine = await response.arrayBuffer();
  await WebAssembly.compile(engine);
  setWasmUrl(URL.createObjectURL(new Blob([engine], { type: 'application/wasm' })));
  return LottiePlayer;
}
