/** `count` with its regular English `noun`: "1 word", "1,200 words". */
export const formatCount = (count, noun) =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;
