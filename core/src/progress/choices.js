import { recordOf } from './records.js';

const DEFAULT_GOAL = 20;

export const choiceOf = (progress, name) => recordOf(progress, `choice/${name}`)?.value ?? null;

/** The changes that set a choice. It wins over the one it replaces even if the clock went back. */
export function choose(progress, name, value, { now, deviceId }) {
  const key = `choice/${name}`;
  const at = Math.max(now, (recordOf(progress, key)?.at ?? 0) + 1);
  return { [key]: { value, at, device: deviceId } };
}

export const dailyGoal = (progress) => choiceOf(progress, 'goal') ?? DEFAULT_GOAL;

export const reasonOf = (progress) => choiceOf(progress, 'reason') ?? 'other';

export const startUnitIndex = (progress) => choiceOf(progress, 'placement') ?? 1;

export const isOnboarded = (progress) => choiceOf(progress, 'placement') !== null;
