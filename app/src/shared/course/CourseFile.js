import { packPaths } from '@fole/core';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { StatusView } from '../components/StatusView';
import { useCourse } from './useCourse';

/** The loading or error screen for course content that is not available yet. */
export function CourseLoadStatus({ error, retry, leave = 'back' }) {
  return (
    <Screen header={leave && <Header leave={leave} />}>
      {error ? (
        <StatusView
          kind="error"
          message="This part of the course is not on your device yet. Check your connection, then try again."
          onRetry={retry}
        />
      ) : (
        <StatusView kind="loading" />
      )}
    </Screen>
  );
}

/** A screen that waits for a file of the course, then shows `children(contents)`. */
export function CourseFile({ path, leave, children }) {
  const { data, error, retry } = useCourse(path);
  return data ? children(data) : <CourseLoadStatus error={error} retry={retry} leave={leave} />;
}

/** A screen that needs the outline of the course: `children({units, places, characters})`. */
export function Catalogue({ children }) {
  return (
    <CourseFile path={packPaths.catalogue} leave={null}>
      {children}
    </CourseFile>
  );
}
