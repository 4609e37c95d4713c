import { DAY } from '@fole/core';
import { formatCount } from '../../shared/formatCount';
import { timeLeft } from '../../shared/timeLeft';

/** "10 min", "4 h 12 min" or, from one day up, whole days: "3 days". */
export const formatInterval = (milliseconds) =>
  milliseconds < DAY ? timeLeft(milliseconds) : formatCount(Math.round(milliseconds / DAY), 'day');
