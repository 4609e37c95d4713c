import { useEffect, useState } from 'react';
import { peekCourse, readCourse, subscribeToCourseFile } from './reader';

/** Reads a file of the course: `{data, error, retry}`. */
export function useCourse(path) {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState(() => ({ path, data: peekCourse(path) }));

  useEffect(() => {
    let isCurrent = true;
    readCourse(path).then(
      (data) => isCurrent && setLoaded((last) => (last.data === data ? last : { path, data })),
      (error) => isCurrent && setLoaded({ path, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [path, attempt]);

  useEffect(() => subscribeToCourseFile(path, () => setAttempt((count) => count + 1)), [path]);

  function retry() {
    setLoaded({ path });
    setAttempt(attempt + 1);
  }

  const { data, error } = loaded.path === path ? loaded : { data: peekCourse(path) };
  return { data, error, retry };
}
