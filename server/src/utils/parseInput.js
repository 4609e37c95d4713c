import { Refusal } from './Refusal.js';

/** Returns the input as the schema cleans it, or refuses it and names the field at fault. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message, code }] = error.issues;
  if (path.length > 0) {
    const field = path.join('.');
    throw new Refusal(400, 'invalid_input', `${field}: ${message}`, { field });
  }
  const isNoObject = code === 'invalid_type';
  throw new Refusal(400, 'invalid_input', isNoObject ? 'The body must be a JSON object.' : message);
}
