import { canOpen, packPaths } from '@fole/core';
import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectFullAccess } from '../store';
import { Catalogue, CourseFile } from './CourseFile';

const KINDS = {
  unit: { list: 'units', home: '/path' },
  place: { list: 'places', home: '/talk' },
};

/**
 * Opens the unit or place whose outline passes `find`, as `children(contents, catalogue)`.
 * An unknown one leads back to its list, and a locked one to the Paywall.
 */
export function ContentGate({ kind, find, children }) {
  const fullAccess = useSelector(selectFullAccess);
  const { list, home } = KINDS[kind];

  function open(catalogue) {
    const outline = catalogue[list].find(find);
    if (!outline) return <Redirect href={home} />;
    if (!canOpen(outline, fullAccess)) return <Redirect href="/paywall" />;
    return (
      <CourseFile key={outline.id} path={packPaths[kind](outline.id)}>
        {(contents) => children(contents, catalogue)}
      </CourseFile>
    );
  }

  return <Catalogue>{open}</Catalogue>;
}
