import { box, disc, line, oval, rays, shape, sky, stars, times, turned, waves } from './shapes';

const wheat = (x: number, lean: number) =>
  turned(
    lean,
    x,
    140,
    line(`M${x} 140V58`, '#c98f3c', 2),
    times(5, (i) => turned(-35, x, 66 + i * 9, oval(x, 58 + i * 9, 3.2, 7, '#dfa84f'))),
    times(5, (i) => turned(35, x, 66 + i * 9, oval(x, 58 + i * 9, 3.2, 7, '#eabb63'))),
    oval(x, 52, 3.2, 7, '#eabb63'),
  );

export const loaf = [
  sky('#1f5c57', '#2d7a6f'),
  disc(160, 92, 74, '#f8e7c4'),
  wheat(58, -14),
  wheat(262, 14),
  box(0, 138, 320, 42, '#16433f'),
  box(70, 130, 180, 13, '#8a5530', 6.5),
  shape('M92 118c0-38 30-58 68-58s68 20 68 58q0 13-14 13H106q-14 0-14-13z', '#b8652b'),
  shape('M94 108c5-32 33-48 66-48s61 16 66 48q-66 16-132 0z', '#d98a3d'),
  times(4, (i) =>
    shape(
      `M${114 + i * 24} 101q1-21 21-${i % 3 ? 31 : 25}q-3 21-21 ${i % 3 ? 31 : 25}z`,
      '#fbe3b0',
    ),
  ),
  times(9, (i) => disc(84 + i * 19, 151 + ((i * 7) % 5) * 3, 1.2 + (i % 2) * 0.6, '#e9c48a')),
];

export const moonOverSea = [
  sky('#14264d', '#5677b0'),
  stars(46),
  disc(160, 66, 54, '#ffffff14'),
  disc(160, 66, 38, '#fdf2d0'),
  disc(147, 56, 7, '#eadcb0'),
  disc(173, 76, 9, '#eadcb0'),
  disc(169, 49, 4, '#eadcb0'),
  waves(118, 10, '#6fb3c9'),
  waves(134, 42, '#3f8bb0'),
  waves(150, 22, '#256491'),
  waves(167, 60, '#164368'),
];

const node = (x: number, y: number, onPath: boolean) =>
  box(x - 19, y - 11, 38, 22, onPath ? '#ffc857' : '#465481', 6) +
  times(3, (i) => disc(x - 10 + i * 10, y, 2.6, onPath ? '#20263f' : '#93a3d6'));

export const searchTree = [
  sky('#20263f'),
  times(144, (i) => disc(10 + (i % 16) * 20, 10 + Math.floor(i / 16) * 20, 0.8, '#39426a')),
  line('M160 38L108 90L82 142M108 90l26 52M212 90l26 52', '#465481', 3),
  line('M160 38l52 52l-26 52', '#ffc857', 4),
  node(160, 38, true),
  times(2, (i) => node(108 + i * 104, 90, i === 1)),
  times(4, (i) => node(82 + i * 52, 142, i === 2)),
];

export const nightBus = [
  sky('#2a1f55', '#b0608c'),
  stars(24),
  times(10, (i) => box(i * 33 - 3, 50 + ((i * 29) % 52), 30, 110, '#33265e')),
  times(20, (i) => box(4 + i * 16.5, 106 + (i % 3) * 10, 4, 5, '#f7c96b')),
  box(0, 142, 320, 38, '#1b1538'),
  shape('M232 122l88-14v40z', '#ffe9a844'),
  box(86, 72, 148, 66, '#ef5350', 11),
  times(5, (i) => box(95 + i * 27, 82, 22, 24, '#ffe9a8', 4)),
  box(86, 114, 148, 5, '#fff3e0'),
  times(2, (i) => disc(118 + i * 84, 139, 12, '#120e26') + disc(118 + i * 84, 139, 5, '#cfc9e6')),
  times(6, (i) => box(8 + i * 56, 164, 28, 3, '#6d62a0', 1.5)),
];

export const alarmClock = [
  sky('#ffd23f'),
  rays('#ffb627'),
  line('M132 134l-11 17M188 134l11 17M160 50V38M151 37h18', '#2b2141', 6),
  times(2, (i) => turned(i * 76 - 38, 160, 98, shape('M139 46a21 19 0 0 1 42 0z', '#2b2141'))),
  disc(160, 98, 49, '#ee3a4f'),
  disc(160, 98, 39, '#fffaf0'),
  times(12, (i) => turned(i * 30, 160, 98, line('M160 64v4', '#2b2141', 2))),
  line('M160 73v25h18', '#2b2141', 5),
  line(
    'M96 54q-10 12-10 27M82 44q-15 17-15 40M224 54q10 12 10 27M238 44q15 17 15 40',
    '#ee3a4f',
    5,
  ),
];

export const catInBox = [
  sky('#ffc8d6'),
  times(40, (i) =>
    disc((i % 8) * 44 + (i % 16 < 8 ? 4 : 26), Math.floor(i / 8) * 42, 7, '#ffb0c5'),
  ),
  line('M206 122q34-8 26-46', '#33304a', 10),
  shape('M118 86l2-54l30 24h20l30-24l2 54z', '#33304a'),
  shape('M126 46l15 13l-15 8zM194 46l-15 13l15 8z', '#ff8fab'),
  oval(160, 90, 45, 38, '#33304a'),
  times(
    2,
    (i) => disc(142 + i * 36, 86, 11, '#d7f26b') + oval(142 + i * 36, 86, 3.5, 8, '#1b1929'),
  ),
  shape('M155 99h10l-5 6z', '#ff8fab'),
  line('M128 101l-26-4M128 106l-24 3M192 101l26-4M192 106l24 3', '#fff', 1.2),
  box(100, 116, 120, 64, '#d9a066'),
  shape('M100 116h120l14 26H86z', '#eab983'),
  times(2, (i) => oval(136 + i * 48, 118, 11, 8, '#33304a')),
];

export const shopfront = [
  sky('#dcebe4'),
  times(9, (i) => box(8 + i * 35, 128 - i * 11, 24, 60 + i * 11, '#c2dbd0', 3)),
  box(98, 44, 124, 112, '#fff8ec', 3),
  box(92, 36, 136, 18, '#1f4e5f', 4),
  box(108, 98, 60, 42, '#9cc9d4', 3),
  line('M118 128l20-20M132 130l14-14', '#e8f6f9', 3),
  box(178, 98, 34, 58, '#1f4e5f', 3),
  disc(185, 128, 2.2, '#f2b84b'),
  times(7, (i) =>
    shape(`M${90 + i * 20} 54h20v26a10 10 0 0 1-20 0z`, i % 2 ? '#fde9d2' : '#e4572e'),
  ),
  box(0, 156, 320, 24, '#1f4e5f'),
];

const carrot = (x: number, length: number) =>
  times(3, (i) => turned(i * 28 - 28, x, 98, oval(x, 72, 6, 24, i % 2 ? '#3e8e41' : '#62b050'))) +
  shape(
    `M${x - 13} 102q13-14 26 0q-2 ${length / 2}-13 ${length}q-11-${length / 2}-13-${length}z`,
    '#f6842c',
  ) +
  line(`M${x - 9} 112h8M${x + 2} 124h5`, '#cf6114', 1.6);

export const carrots = [
  sky('#bfe6f2', '#fdf6d8'),
  disc(276, 30, 17, '#ffd45e'),
  box(0, 100, 320, 80, '#5d3a29'),
  waves(158, 14, '#4a2c1f'),
  times(26, (i) => disc((i * 89) % 320, 108 + ((i * 31) % 66), 1.6, '#80543c')),
  times(5, (i) => carrot(52 + i * 54, 66 - Math.abs(i - 2) * 10)),
];

export const dunes = [
  sky('#3f7fd0', '#ff9f6b'),
  disc(160, 106, 58, '#ffffff1f'),
  disc(160, 106, 36, '#fff0b8'),
  line('M96 48q5-6 10 0q5-6 10 0M210 34q4-5 8 0q4-5 8 0', '#2c3e70', 1.6),
  shape('M0 122q70-30 150 2t170-14v70H0z', '#e2703a'),
  shape('M0 150q90 6 170-14t150 4v40H0z', '#b5482f'),
  shape('M0 148q70 0 150 20t170-6v18H0z', '#6e2a2c'),
];

export const snail = [
  sky('#e9f5c9', '#b9de9b'),
  times(11, (i) =>
    shape(
      `M${i * 31 - 4} 150q2-50 ${i % 2 ? 20 : -8}-${70 + ((i * 23) % 40)}q0 50 ${i % 2 ? -6 : 22} 110z`,
      '#9ccb7d',
    ),
  ),
  box(0, 140, 320, 40, '#3f7d4e'),
  line('M16 141h80', '#d8f3e4', 3),
  shape('M84 141q24-16 60-18h46q8-6 8-28a14 14 0 0 1 28 0q2 46-36 46z', '#f6d9a8'),
  line('M207 84l-5-20M218 84l8-19', '#f6d9a8', 4),
  disc(202, 62, 3.6, '#3b2a20'),
  disc(227, 63, 3.6, '#3b2a20'),
  disc(152, 94, 40, '#c4622d'),
  line('M152 96a5 5 0 0 1 10 0a12 12 0 0 1-24 0a19 19 0 0 1 38 0a26 26 0 0 1-52 0', '#f9c784', 4),
];
