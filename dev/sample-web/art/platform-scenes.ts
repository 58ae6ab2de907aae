import {
  box,
  disc,
  line,
  oval,
  rays,
  ring,
  shape,
  sky,
  stars,
  times,
  turned,
  waves,
} from './shapes';

const arrow = (degrees: number, length: number, colour: string) =>
  turned(degrees, 160, 90, line(`M160 90h${length}m-10-7l10 7l-10 7`, colour, 4));

export const eigenvectors = [
  sky('#17352f'),
  times(17, (i) => line(`M${i * 20} 0v180M0 ${i * 20 + 10}h320`, '#25504a', 0.8)),
  line('M160 0v180M0 90h320', '#6f9c93', 1.2),
  turned(-32, 160, 90, oval(160, 90, 88, 42, '#8fe3cf2e')),
  ring(160, 90, 42, '#e8f4ef', 1.4),
  arrow(-32, 86, '#ffd166'),
  arrow(-122, 41, '#ff8fa3'),
  disc(160, 90, 4.5, '#fff'),
];

const wheel = (x: number) =>
  times(8, (i) => turned(i * 22.5, x, 116, line(`M${x - 30} 116h60`, '#8d99ae', 0.7))) +
  ring(x, 116, 32, '#22304a', 5);

export const bicycle = [
  sky('#fdf0d5'),
  disc(160, 88, 72, '#fbd87f'),
  box(0, 150, 320, 30, '#4aa3a2'),
  wheel(110),
  wheel(210),
  line('M110 116l30-46h54l-40 46zM154 116l-17-56M210 116l-20-60', '#e4452f', 5),
  line('M127 58h20M190 56l-1-5h14q9 6 0 14', '#22304a', 5),
  disc(154, 116, 8, '#22304a'),
  line('M154 116l8 14h8', '#22304a', 3),
  line('M22 92h36M34 108h28M16 124h40', '#e7c98c', 4),
];

export const bridge = [
  sky('#8ed1e6', '#ffe3c2'),
  disc(160, 66, 25, '#fff7e0'),
  shape('M0 140V110q40-24 90 30zM320 140V100q-56-10-100 40z', '#6aa5a8'),
  box(0, 138, 320, 42, '#23708f'),
  times(9, (i) => line(`M${112 + i * 12} ${100 - 2.72 * (i - 4) ** 2}V118`, '#c9382b', 1.2)),
  times(7, (i) => line(`M${88 - i * 12} ${118 - 1.17 * (7.6 - i) ** 2}V118`, '#c9382b', 1.2)),
  times(7, (i) => line(`M${232 + i * 12} ${118 - 1.17 * (7.6 - i) ** 2}V118`, '#c9382b', 1.2)),
  line('M-3 118Q48 118 100 32Q160 168 220 32Q272 118 323 118', '#c9382b', 2.6),
  times(
    2,
    (i) =>
      box(95 + i * 120, 26, 10, 124, '#dd4433', 2) + box(89 + i * 120, 144, 22, 9, '#f1e3d0', 2),
  ),
  box(0, 116, 320, 7, '#8f241e'),
  line('M136 150h48M146 160h28M30 164h30M250 168h36', '#8fd0e0', 2),
];

const burst = (scale: number, fill: string) =>
  times(14, (i) =>
    turned(
      i * 25.7,
      160,
      90,
      shape(
        `M${160 - 26 * scale} 90l${26 * scale}-${(i % 2 ? 72 : 92) * scale}L${160 + 26 * scale} 90z`,
        fill,
      ),
    ),
  );

export const microphone = [
  sky('#8d0b1f'),
  rays('#b3122a'),
  burst(1.15, '#ff7b1c'),
  burst(0.85, '#ffd83d'),
  turned(
    14,
    160,
    90,
    box(142, 38, 36, 68, '#1d1a2b', 18),
    times(4, (i) => line(`M151 ${56 + i * 9}h18`, '#8f8aab', 2.5)),
    line('M131 84a29 32 0 0 0 58 0M160 117v22M142 140h36', '#1d1a2b', 6),
  ),
];

export const dominoes = [
  sky('#7b2ff7', '#f107a3'),
  rays('#ffffff14'),
  box(0, 140, 320, 40, '#2a0a4a'),
  ...[52, 42, 28, 12, 0, 0].map((lean, i) => {
    const x = 36 + i * 43;
    return turned(
      lean,
      x + 26,
      140,
      box(x, 68, 26, 72, i === 5 ? '#ffe14d' : '#fff', 5),
      line(`M${x + 5} 104h16`, '#2a0a4a', 1.6),
      disc(x + 13, 86, 3.4, '#2a0a4a'),
      times(2 + (i % 2), (pip) =>
        disc(x + 7 + pip * (i % 2 ? 6 : 12), 114 + pip * (i % 2 ? 8 : 16), 3, '#2a0a4a'),
      ),
    );
  }),
];

export const sailboat = [
  sky('#d6f1f5', '#f6fcf4'),
  oval(62, 44, 30, 8, '#fff'),
  oval(256, 62, 36, 8, '#fff'),
  shape('M164 22q44 42 48 94h-48z', '#f25c54'),
  shape('M156 36l-46 80h46z', '#f7b267'),
  line('M160 20v104', '#1b3a57', 3),
  waves(142, 30, '#58b9cf'),
  shape('M100 123h120q-8 26-32 26h-58q-22 0-30-26z', '#1b3a57'),
  waves(152, 4, '#2b93b6'),
  waves(168, 48, '#1b7098'),
];

export const planet = [
  sky('#0c0f2b', '#2b1d5a'),
  stars(70),
  turned(
    -18,
    160,
    90,
    line('M78 90a82 19 0 0 1 164 0', '#b99a6b', 8),
    disc(160, 90, 44, '#f0c987'),
    line('M127 68q33 9 66 0M120 84q40 10 80 0', '#d9a05b', 5),
    line('M78 90a82 19 0 0 0 164 0', '#fbeccb', 8),
  ),
  disc(262, 132, 5, '#c9d3f2'),
  disc(64, 44, 3.5, '#c9d3f2'),
];

export const megaphone = [
  sky('#17171f'),
  times(12, (i) =>
    shape(`M${i * 32 - 20} 180l14-16h16l-14 16zM${i * 32 - 20} 16l14-16h16l-14 16z`, '#ffd400'),
  ),
  turned(
    -12,
    150,
    90,
    box(118, 100, 15, 38, '#c9c9d6', 6),
    shape('M124 76l62-30v88l-62-30z', '#f4f4f8'),
    box(96, 74, 34, 32, '#ff3b3b', 9),
    oval(186, 90, 12, 44, '#ff3b3b'),
    line('M212 62l20-14M216 90h26M212 118l20 14', '#ffd400', 6),
  ),
];

export const tools = [
  sky('#2f6690'),
  times(91, (i) => disc(16 + (i % 13) * 24, 18 + Math.floor(i / 13) * 24, 2, '#245174')),
  disc(160, 90, 70, '#f6f0e2'),
  turned(
    42,
    160,
    90,
    box(153, 52, 14, 96, '#7d8ca3', 7),
    disc(160, 48, 19, '#7d8ca3'),
    box(152, 26, 16, 24, '#f6f0e2', 3),
  ),
  turned(
    -42,
    160,
    90,
    box(157, 32, 6, 66, '#3c4658', 2),
    box(149, 94, 22, 54, '#f08a24', 9),
    line('M156 106v30M164 106v30', '#c4650d', 2),
  ),
];
