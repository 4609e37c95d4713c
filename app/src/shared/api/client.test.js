import { send } from './client';

const mockRequest = jest.fn();
jest.mock('axios', () => ({ create: () => ({ request: (config) => mockRequest(config) }) }));

const call = () => send({ apiUrl: 'https://fole.example/', token: 'secret', route: 'GET /race' });
const reply = (status, error) => ({ response: { status, data: { error, message: 'Words.' } } });

test.each([
  ['no connection', {}, 'offline'],
  ['a time-out', { code: 'ETIMEDOUT' }, 'offline'],
  ['a 503', reply(503, 'database_unavailable'), 'busy'],
  ['a 429', reply(429, 'too_many_invites'), 'busy'],
  ["a proxy's 401", { response: { status: 401, data: '<html>' } }, 'busy'],
  ['an unknown token', reply(401, 'signed_out'), 'signedOut'],
  ['a wrong code', reply(401, 'incorrect_code'), 'refused'],
])('%s becomes one kind of failure', async (_, failure, kind) => {
  mockRequest.mockRejectedValue(failure);
  await expect(call()).rejects.toMatchObject({ kind });
});

test("a Wi-Fi portal's page is not taken for the server's yes", async () => {
  mockRequest.mockResolvedValue({ status: 200, data: '<html>' });
  await expect(call()).rejects.toMatchObject({ kind: 'busy' });
});
