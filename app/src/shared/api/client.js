// Reached only through api.js, whose import() keeps axios out of the first load.
import axios from 'axios';
import { apiAddress } from './address';
import { ApiError, unreachable } from './ApiError';

const http = axios.create({ timeout: 10_000, transitional: { clarifyTimeoutError: true } });

const troubled = () =>
  new ApiError('busy', { message: 'Fole’s server is having trouble. Try again in a moment.' });

function asApiError({ code, response }) {
  if (code === 'ETIMEDOUT') {
    return new ApiError('offline', { message: 'The server took too long. Try again in a moment.' });
  }
  if (!response?.status) return unreachable();
  const { status, data: reply } = response;
  // A proxy's or a Wi-Fi portal's page is not our server's word, so it is never a final no.
  if (typeof reply?.error !== 'string' || !reply.message) return troubled();
  if (reply.error === 'signed_out') return new ApiError('signedOut', reply);
  return new ApiError(status === 429 || status >= 500 ? 'busy' : 'refused', reply);
}

export async function send({ apiUrl, token, route, data }) {
  const [method, url] = route.split(' ');
  const baseURL = apiAddress(apiUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await http.request({ baseURL, method, url, headers, data }).catch((error) => {
    throw asApiError(error);
  });
  if (response.status !== 204 && typeof response.data !== 'object') throw troubled();
  return response.data;
}
