import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The SHA-256 of the Uint8Array `bytes`, in lower-case hex. */
export async function computeChecksum(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
