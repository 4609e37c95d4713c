/** The Cache-Control value for a URL that contains a hash of its response. */
export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
