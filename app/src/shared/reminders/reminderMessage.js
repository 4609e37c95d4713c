import { DAY } from '@fole/core';

const MESSAGES = [
  { title: 'Flasim pak shqip?', body: 'Shall we speak a little Albanian? A few minutes will do.' },
  { title: 'Hap pas hapi', body: 'Step by step. Today’s lesson is ready.' },
  { title: 'Je gati?', body: 'Are you ready? Pupla has kept your place.' },
  { title: 'Pak nga pak', body: 'Little by little. There is still time for today’s goal.' },
  { title: 'Si je sot?', body: 'How are you today? Come and say it in Albanian.' },
];

/** The words of the reminder at a time. They change from one day to the next. */
export const reminderMessage = (time) => MESSAGES[Math.floor(time / DAY) % MESSAGES.length];
