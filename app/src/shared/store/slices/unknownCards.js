import { createSlice } from '@reduxjs/toolkit';

/**
 * The word ids of cards that are missing from the installed lexicon, because they come from another
 * version of the course. They are kept and synced, but never counted as due.
 */
export const unknownCardsSlice = createSlice({
  name: 'unknownCards',
  initialState: { wordIds: [] },
  reducers: {
    unknownCardsChanged: (_, { payload }) => ({ wordIds: payload }),
  },
});

export const { unknownCardsChanged } = unknownCardsSlice.actions;

export const selectUnknownWordIds = (state) => state.unknownCards.wordIds;
