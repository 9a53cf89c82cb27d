/** `[author handle, hours ago, options of createPublishedPost]`, oldest first. */
const MEDIA_POSTS = [
  [
    'maya',
    120,
    {
      kind: 'long_video',
      access: 'exclusive',
      caption: 'The high pass in real time, with every junction called out. #travel #hiking',
    },
  ],
  [
    'kofi_drums',
    58,
    {
      kind: 'audio',
      access: 'exclusive',
      caption: 'Play-along track for lesson 13, at 100 bpm. #music',
    },
  ],
  [
    'theo_paints',
    36,
    {
      kind: 'short_video',
      clip: 'paint-brushes-vertical',
      caption: 'What a week of painting does to a jar of brushes. #art #studio',
    },
  ],
  [
    'wild_elena',
    26,
    {
      kind: 'long_video',
      caption: 'A slow walk up to the tree line. Headphones on. #nature #wellness',
    },
  ],
  [
    'maya',
    18,
    {
      kind: 'short_video',
      access: 'exclusive',
      caption: 'The last ten steps to the summit. #travel #hiking',
    },
  ],
  ['noor_cooks', 9, { kind: 'story', photos: ['fig-bowl'], caption: 'Market haul' }],
  [
    'kofi_drums',
    6,
    { kind: 'audio', caption: 'A groove for your Monday. Tap along on the table. #music' },
  ],
  [
    'yuki_brews',
    5,
    { kind: 'story', access: 'exclusive', caption: 'First taste of the new roast' },
  ],
  ['maya', 4, { kind: 'story', photos: ['mountain-trail'], caption: 'Heading up' }],
  ['maya', 3, { kind: 'story', mediaType: 'video', caption: 'Made it' }],
  [
    'biscuit_and_co',
    2,
    {
      kind: 'short_video',
      clip: 'two-dogs-vertical',
      caption: 'Someone said the word “walk”. #pets #comedy',
    },
  ],
  [
    'astro_ines',
    1.5,
    { kind: 'story', photos: ['rocket'], caption: 'Launch window opens at nine' },
  ],
  ['biscuit_and_co', 0.5, { kind: 'story', photos: ['cat'], caption: 'The manager is in' }],
];

export async function seedMediaPosts({ fixtures, users, setHoursAgo }) {
  const posts = [];
  for (const [handle, hoursAgo, options] of MEDIA_POSTS) {
    setHoursAgo(hoursAgo);
    posts.push(await fixtures.createPublishedPost({ author: users[handle], ...options }));
  }
  return posts;
}
