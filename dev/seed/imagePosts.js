/** `[author handle, hours ago, access, photos, caption]`, oldest first. */
const IMAGE_POSTS = [
  [
    'maya',
    700,
    'free',
    ['autumn-ridge'],
    'The ridge turned gold overnight. Twelve kilometres, no wind, nobody else. #travel #nature',
  ],
  [
    'theo_paints',
    600,
    'free',
    ['color-gradient'],
    'Colour study no. 41. I keep coming back to this violet. #art',
  ],
  [
    'maya',
    520,
    'exclusive',
    ['forest-stream', 'mountain-trail'],
    'The hidden approach to the north hut, with my water stops marked. #travel #hiking',
  ],
  [
    'astro_ines',
    430,
    'free',
    ['rocket'],
    'Blue hour on the pad, the night before launch. #science #space',
  ],
  [
    'noor_cooks',
    340,
    'exclusive',
    ['espresso'],
    'Sunday recipe: espresso and cardamom cake, with weights in grams. #food #baking',
  ],
  [
    'maya',
    260,
    'free',
    ['forest-stream'],
    'Lunch spot, found by following the sound of it. #nature #hiking',
  ],
  [
    'kofi_drums',
    190,
    'exclusive',
    ['drum-room'],
    'Lesson 12: the three tones of the djembe, slowed right down. #music',
  ],
  [
    'wild_elena',
    140,
    'free',
    ['autumn-ridge', 'forest-stream'],
    'Two hours, one valley, four seasons. #nature #photography',
  ],
  [
    'biscuit_and_co',
    96,
    'exclusive',
    ['cat'],
    'Outtakes from the portrait session. She did not consent to number four. #pets',
  ],
  [
    'theo_paints',
    70,
    'exclusive',
    ['color-gradient', 'paint-brushes'],
    'The commission, layer by layer, with every mix I used. #art #studio',
  ],
  [
    'yuki_brews',
    44,
    'free',
    ['espresso'],
    '18 g in, 38 g out, 27 seconds. This is the one. #food #coffee',
  ],
  [
    'astro_ines',
    30,
    'free',
    ['deep-field'],
    'Almost every dot here is a galaxy. This patch of sky is smaller than a grain of rice at arm’s length. #science #space',
  ],
  [
    'kofi_drums',
    21,
    'free',
    ['drum-room'],
    'New practice room. The neighbours have been very brave. #music #studio',
  ],
  [
    'wild_elena',
    15,
    'free',
    ['dandelion'],
    'Lay in wet grass for twenty minutes to get this. No regrets. #nature #photography',
  ],
  [
    'biscuit_and_co',
    11,
    'free',
    ['two-dogs', 'cat'],
    'Neighbourhood watch reporting for duty. Swipe for their manager. #pets #comedy',
  ],
  ['theo_paints', 8, 'free', ['paint-brushes'], 'I promise I wash them sometimes. #art #studio'],
  [
    'maya',
    5,
    'exclusive',
    ['summit-sunset', 'mountain-trail', 'autumn-ridge'],
    'Summit night: the full route, my gear list and where to sleep. #travel #hiking',
  ],
  [
    'noor_cooks',
    3,
    'free',
    ['fig-bowl'],
    'Last fig of the season. Honey, black pepper, nothing else. #food',
  ],
  [
    'maya',
    1,
    'free',
    ['mountain-trail', 'summit-sunset'],
    'First light on the high pass. Worth every switchback. #travel #hiking #nature',
  ],
];

export async function seedImagePosts({ fixtures, users, setHoursAgo }) {
  const posts = [];
  for (const [handle, hoursAgo, access, photos, caption] of IMAGE_POSTS) {
    setHoursAgo(hoursAgo);
    posts.push(
      await fixtures.createPublishedPost({ author: users[handle], access, photos, caption }),
    );
  }
  return posts;
}
