const endsByEmail = (students) => new Map(students.map(({ email, endsOn }) => [email, endsOn]));

const term = (endsOn) => (endsOn ? `until ${endsOn}` : 'no end date');

function changeOf(before, after) {
  if (before === undefined) return { kind: 'add', detail: term(after) };
  if (after === undefined) return { kind: 'remove', detail: term(before) };
  return { kind: 'change', detail: `${term(before)} → ${term(after)}` };
}

/** @returns {{kind: 'add'|'change'|'remove', email: string, detail: string}[]} by address */
export function rosterChanges(current, wanted) {
  const [before, after] = [current, wanted].map(endsByEmail);
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((email) => before.get(email) !== after.get(email))
    .sort()
    .map((email) => ({ email, ...changeOf(before.get(email), after.get(email)) }));
}
