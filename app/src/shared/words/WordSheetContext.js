import { createContext, useContext } from 'react';

export const WordSheetContext = createContext(null);

/** Opens the Word sheet on a span: `{wordId, stressed, meaning, audioFile}`. */
export const useOpenWord = () => useContext(WordSheetContext);
