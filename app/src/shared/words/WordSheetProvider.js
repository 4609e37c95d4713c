import { withoutStress } from '@fole/core';
import { usePathname } from 'expo-router';
import { useCallback, useState } from 'react';
import { Sheet } from '../components/Sheet';
import { WordDetails } from './WordDetails';
import { WordSheetContext } from './WordSheetContext';

/** Holds the one Word sheet, which any tapped word opens and a change of screen closes. */
export function WordSheetProvider({ children }) {
  const pathname = usePathname();
  const [sheet, setSheet] = useState({ span: null, open: false, pathname });
  const openWord = useCallback((span) => setSheet((last) => ({ ...last, span, open: true })), []);
  const close = () => setSheet({ ...sheet, open: false, pathname });
  if (sheet.pathname !== pathname) close();
  const { span, open } = sheet;

  return (
    <WordSheetContext value={openWord}>
      {children}
      {span && (
        <Sheet open={open} onClose={close} label={`Word: ${withoutStress(span.stressed)}`}>
          <WordDetails span={span} />
        </Sheet>
      )}
    </WordSheetContext>
  );
}
