import { packPaths } from '@fole/core';
import { useCourse } from '../course/useCourse';

/** The course's word forms, for the grader. Until they load, any word may be a real one. */
export function useKnownForms() {
  const forms = useCourse(packPaths.knownForms).data;
  return { has: (word) => forms?.includes(word) ?? true };
}
