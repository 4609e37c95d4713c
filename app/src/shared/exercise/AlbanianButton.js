import { createContext, useContext } from 'react';
import { Button } from '../components/Button';

const ALBANIAN = {
  Start: 'Fillo',
  Check: 'Kontrollo',
  Continue: 'Vazhdo',
  Listen: 'Dëgjo',
  Slowly: 'Ngadalë',
  'Try again': 'Provo përsëri',
  "I don't know": 'Nuk e di',
  Record: 'Regjistro',
  Stop: 'Ndalo',
  Retry: 'Përsërit',
  'I said it': 'E thashë',
};

/** The level of what is being studied. Past A1, buttons drop their English. */
export const LevelContext = createContext('A1');

/** A button labelled in Albanian. `says` is its English. */
export function AlbanianButton({ says, ...props }) {
  const subtitle = useContext(LevelContext) === 'A1' ? says : undefined;
  return <Button title={ALBANIAN[says]} subtitle={subtitle} lang="sq" {...props} />;
}
