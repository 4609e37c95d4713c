import { useSelector } from 'react-redux';
import { selectOwnedItemIds, selectWornItemIds } from '../store';

/** @returns {'worn' | 'owned' | 'forSale'} */
export const useItemState = ({ id }) =>
  useSelector((state) => {
    if (selectWornItemIds(state).includes(id)) return 'worn';
    return selectOwnedItemIds(state).includes(id) ? 'owned' : 'forSale';
  });
