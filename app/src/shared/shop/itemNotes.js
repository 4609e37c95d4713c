const note = (albanian, about) => ({ albanian, about });

/** What each shop item is called in Albanian, and a line about it. */
export const itemNotes = {
  plis: note('plis', 'The white felt cap of the highlands, also called qeleshe.'),
  'flower-crown': note('kurorë me lule', 'For Dita e Verës, the spring festival on 14 March.'),
  'straw-hat': note('kapelë kashte', 'For August on the Riviera.'),
  headscarf: note('shami', 'Worn on the head, or waved by whoever leads the dance.'),
  'chef-hat': note('kapelë kuzhinieri', 'For rolling out the pastry of a byrek.'),
  'skanderbeg-helmet': note(
    'përkrenarja e Skënderbeut',
    'The national hero’s helmet, crested with a goat’s head.',
  ),
  'graduation-cap': note('kapelë diplomimi', 'For a chick who reads the guidebooks.'),
  'bow-tie': note('papijon', 'There is always a wedding coming up.'),
  'filigree-necklace': note(
    'varëse argjendi',
    'Fine silver wire, twisted as the smiths of Prizren do it.',
  ),
  'football-scarf': note('shall kuq e zi', 'Red and black, the colours of the national team.'),
  'coin-necklace': note('gjerdan me monedha', 'Gold coins, as worn with a bride’s folk costume.'),
  'flag-badge': note('flamur', 'The flag with the two-headed eagle, a relative of Pupla’s.'),
  'heart-badge': note('zemër', 'It means “heart”, and it is what you call someone you love.'),
  'coffee-badge': note('kafe', 'One small coffee can last a whole morning.'),
  'star-badge': note('yll', 'A star, for a collector of stars.'),
};
