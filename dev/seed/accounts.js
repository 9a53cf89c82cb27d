export const CREATORS = [
  {
    handle: 'maya',
    displayName: 'Maya Okafor',
    avatarPhoto: 'summit-sunset',
    subPriceCents: 499,
    bio: 'Mountain guide. Routes, huts and the mornings that make the 4 a.m. alarm worth it.',
    interests: ['travel', 'nature', 'photography'],
  },
  {
    handle: 'theo_paints',
    displayName: 'Theo Lindqvist',
    avatarPhoto: 'paint-brushes',
    subPriceCents: 799,
    bio: 'Big canvases, loud colours. Subscribers see every piece from the first stroke.',
    interests: ['art', 'crafts'],
  },
  {
    handle: 'noor_cooks',
    displayName: 'Noor Haddad',
    avatarPhoto: 'fig-bowl',
    subPriceCents: 399,
    bio: 'Seasonal cooking from a very small kitchen. A new recipe every Sunday.',
    interests: ['food', 'wellness'],
  },
  {
    handle: 'kofi_drums',
    displayName: 'Kofi Mensah',
    avatarPhoto: 'drum-room',
    subPriceCents: 599,
    bio: 'Percussionist and teacher. Grooves you can learn in a lunch break.',
    interests: ['music', 'dance'],
  },
  {
    handle: 'astro_ines',
    displayName: 'Inês Carvalho',
    avatarPhoto: 'deep-field',
    subPriceCents: 299,
    bio: 'Astrophysicist. I explain the sky without the equations, unless you ask nicely.',
    interests: ['science', 'tech'],
  },
  {
    handle: 'biscuit_and_co',
    displayName: 'Biscuit & Co',
    avatarPhoto: 'cat',
    subPriceCents: 199,
    bio: 'Two spaniels, one cat and the human who works for them.',
    interests: ['pets', 'comedy'],
  },
  {
    handle: 'yuki_brews',
    displayName: 'Yuki Tanaka',
    avatarPhoto: 'espresso',
    subPriceCents: 999,
    bio: 'Barista and roaster. Better coffee at home, one variable at a time.',
    interests: ['food'],
  },
  {
    handle: 'wild_elena',
    displayName: 'Elena Ruiz',
    avatarPhoto: 'dandelion',
    subPriceCents: 499,
    bio: 'Slow walks and small things. Field notes from the north of Spain.',
    interests: ['nature', 'photography', 'wellness'],
  },
];

export const VIEWERS = [
  { handle: 'sam', displayName: 'Sam Rivera', interests: ['travel', 'food', 'music', 'pets'] },
  { handle: 'priya', displayName: 'Priya Nair', avatarPhoto: 'color-gradient' },
  { handle: 'jonas', displayName: 'Jonas Weber', avatarPhoto: 'mountain-trail' },
  { handle: 'amara', displayName: 'Amara Diallo', avatarPhoto: 'autumn-ridge' },
  { handle: 'leo_m', displayName: 'Leo Moretti', avatarPhoto: 'rocket' },
  { handle: 'hana', displayName: 'Hana Kim', avatarPhoto: 'forest-stream' },
  { handle: 'omar', displayName: 'Omar Farouk' },
  { handle: 'chloe', displayName: 'Chloé Martin', avatarPhoto: 'two-dogs' },
];

export const MODERATOR = { handle: 'robin', displayName: 'Robin Hale', role: 'moderator' };

/** A seeded account's id is its handle. */
export const TEST_LOGINS = [
  { id: 'sam', email: 'sam@example.com', description: 'Fan with credits' },
  { id: 'maya', email: 'maya@example.com', description: 'Creator with a month of earnings' },
  { id: 'robin', email: 'robin@example.com', description: 'Moderator' },
];
