import { randomUUID } from 'node:crypto';

export const newEmail = () => `learner-${randomUUID().slice(0, 8)}@example.com`;

/** Calls a running server as the app does, reading sign-in codes from the mail catcher. */
export function apiClient(apiUrl, mail) {
  async function call(route, body, token) {
    const [method, path] = route.split(' ');
    const response = await fetch(`${apiUrl}/api/v1${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const codeSentTo = (email) => mail.messages.find(({ to }) => to === email)?.code;

  async function requestCode(email) {
    const { status, body } = await call('POST /auth/code', { email });
    if (status !== 200) throw new Error(body.message);
    return codeSentTo(email);
  }

  async function signIn(email = newEmail()) {
    const { body } = await call('POST /auth/verify', { email, code: await requestCode(email) });
    return {
      ...body.account,
      token: body.token,
      call: (route, data) => call(route, data, body.token),
      get: async (path) => (await call(`GET ${path}`, undefined, body.token)).body,
    };
  }

  return { call, codeSentTo, requestCode, signIn };
}

/** Any code but this one. */
export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

export async function befriend(one, other) {
  const { inviteCode } = await other.get('/friends');
  return one.call('POST /friends', { inviteCode });
}
