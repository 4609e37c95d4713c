/** Where the calls of the server at `apiUrl` begin. The release website's own server is `/`. */
export const apiAddress = (apiUrl) => `${apiUrl.replace(/\/$/, '')}/api/v1`;
