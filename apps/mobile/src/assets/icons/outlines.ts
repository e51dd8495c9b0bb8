const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const box = (x: number, y: number, width: number, height: number) =>
  `M${x + 2} ${y}h${width - 4}q2 0 2 2v${height - 4}q0 2 -2 2h${4 - width}q-2 0 -2 -2v${4 - height}q0 -2 2 -2z`;

const RING = circle(12, 12, 9);
const STRIKE = 'M4 4l16 16';
const BLUETOOTH = 'M7 7.5l10 9l-5 4.5V3l5 4.5l-10 9';
const WAVES =
  'M3 9.5a13 13 0 0 1 18 0M6 13a8.6 8.6 0 0 1 12 0M9.2 16.3a4 4 0 0 1 5.6 0M12 19.5v.01';

/** Stroked paths on a 24 grid. */
export const OUTLINES = {
  alert: `${RING}M12 7.5v5.5M12 16.5v.01`,
  back: 'M19 12H5M11 6l-6 6l6 6',
  bell: 'M5 17c1.2-1.3 1.5-3 1.5-6.5a5.5 5.5 0 0 1 11 0c0 3.5.3 5.2 1.5 6.5zM10 20.5h4',
  bluetooth: BLUETOOTH,
  bluetoothOff: `M12 8V3l5 4.5l-2.5 2.3M12 12v9l4.6-4.2M12 12l-5 4.5${STRIKE}`,
  calendar: `${box(4, 5, 16, 16)}M4 10.5h16M8.5 3v4M15.5 3v4`,
  call: 'M5.5 4h3l1.7 4.3l-2 1.7a11 11 0 0 0 5.8 5.8l1.7-2l4.3 1.7v3c0 .9-.7 1.6-1.6 1.5C11 19.4 4.6 13 4 5.6C3.9 4.7 4.6 4 5.5 4z',
  camera: `M5 7h2.5L9 4.5h6L16.5 7H19q2 0 2 2v9q0 2-2 2H5q-2 0-2-2V9q0-2 2-2z${circle(12, 13, 3.3)}`,
  card: `${box(3, 5, 18, 14)}M3 10h18M7 15h3`,
  chart: 'M4 20h16M7 16v-5M12 16V5M17 16V8.5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  checkCircle: `${RING}M8.2 12.3l2.6 2.6l5-5.4`,
  chevronDown: 'M6 9.5l6 6l6-6',
  chevronLeft: 'M14.5 6l-6 6l6 6',
  chevronRight: 'M9.5 6l6 6l-6 6',
  clock: `${RING}M12 7v5l3.2 2`,
  close: 'M6 6l12 12M18 6L6 18',
  closeCircle: `${RING}M9 9l6 6M15 9l-6 6`,
  document:
    'M7 3h7l5 5v11q0 2-2 2H7q-2 0-2-2V5q0-2 2-2zM13.5 3.5v5h5M9 13h6M9 17h4',
  download: 'M12 4v11M7.5 11l4.5 4.5l4.5-4.5M5 20h14',
  edit: 'M4 20l1-4.5L15.8 4.7a2.4 2.4 0 0 1 3.5 3.5L8.5 19zM14 6.5l3.5 3.5',
  flame:
    'M12 3c.6 2.8 2.1 4.3 3.6 5.9c1.5 1.6 2.9 3.3 2.9 5.7a6.5 6.5 0 0 1-13 0c0-1.8.7-3.3 1.8-4.5c.4 1.2 1 1.9 1.9 2.3C9 8.9 9.9 5.4 12 3z',
  hash: 'M5 9h15M4 15h15M10.5 4l-2 16M15.5 4l-2 16',
  image: `${box(3, 4, 18, 16)}${circle(8.5, 9.5, 1.3)}M4 18l5-4.5l3 2.5l4-4l5 4.5`,
  info: `${RING}M12 11v5.5M12 7.5v.01`,
  keypad: `${box(4, 3, 16, 18)}M8 7.5h8M8.5 12.5v.01M12 12.5v.01M15.5 12.5v.01M8.5 16.5v.01M12 16.5v.01M15.5 16.5v.01`,
  location: `M12 21c4.5-4 7-7.5 7-11a7 7 0 0 0-14 0c0 3.5 2.5 7 7 11z${circle(12, 10, 2.4)}`,
  lock: `${box(5, 10.5, 14, 10)}M8.2 10.5V7.5a3.8 3.8 0 0 1 7.6 0v3`,
  mail: `${box(3, 5, 18, 14)}M4 7l8 6l8-6`,
  message:
    'M6 4h12q2.5 0 2.5 2.5v8q0 2.5-2.5 2.5h-6.5L7 20.5V17H6q-2.5 0-2.5-2.5v-8Q3.5 4 6 4zM8 9h8M8 12.5h5',
  meter: `${circle(12, 10.5, 7.5)}M12 10.5l3-3M9.5 14h5M9.5 17.7V21h5v-3.3`,
  mobile: `${box(6.5, 3, 11, 18)}M11 17.5h2`,
  moon: 'M20 14.5A8.3 8.3 0 1 1 9.5 4a7 7 0 0 0 10.5 10.5z',
  more: `${circle(5.5, 12, 0.6)}${circle(12, 12, 0.6)}${circle(18.5, 12, 0.6)}`,
  offline: WAVES + STRIKE,
  person: `${circle(12, 8, 4)}M4.5 20.5c1-3.7 3.8-5.2 7.5-5.2s6.5 1.5 7.5 5.2`,
  plus: 'M12 5v14M5 12h14',
  receipt: 'M5.5 3.5h13v17l-3.25-2l-3.25 2l-3.25-2l-3.25 2zM9 8.5h6M9 12.5h4',
  refresh:
    'M19.5 9A8 8 0 0 0 5 8.2M4.5 15A8 8 0 0 0 19 15.8M20 4.5V9h-4.5M4 19.5V15h4.5',
  reopen: 'M8.5 4.5L4 9l4.5 4.5M4.5 9H14a5.5 5.5 0 0 1 0 11h-3',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  send: 'M20.5 3.5l-6 17l-4-7l-7-4zM10.5 13.5l4.5-4.5',
  settings: `M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20${circle(15, 7.5, 2.5)}${circle(9, 16.5, 2.5)}`,
  share:
    'M12 15V3.5M8 7l4-3.8L16 7M7.5 11H7q-2 0-2 2v6q0 2 2 2h10q2 0 2-2v-6q0-2-2-2h-.5',
  shield:
    'M12 3l7.5 2.8v5.7c0 4.5-3 7.9-7.5 9.5c-4.5-1.6-7.5-5-7.5-9.5V5.8zM9 12l2.2 2.2L15.2 10',
  signal: WAVES,
  signOut: 'M10 4H6.5q-2 0-2 2v12q0 2 2 2H10M10 12h10M16 8l4 4l-4 4',
  sun: `${circle(12, 12, 4)}M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4`,
  tag: 'M4 4h8l8.3 8.3q.9 1 0 2l-6 6q-1 .9-2 0L4 12zM8.5 8.5v.01',
  trash:
    'M4 7h16M9 7V4h6v3M6 7l.8 12q.2 2 2.2 2h6q2 0 2.2-2L18 7M10 11.5v5M14 11.5v5',
  valve: 'M3.5 11l17 9v-9l-17 9zM12 15.5V5.5M8 5.5h8',
  wallet: `${box(3, 7, 18, 13)}M4.5 7.2L16 3.8V7M16.5 13.5v.01`,
  warning:
    'M10.3 4.5q1.7-2.4 3.4 0l7.4 13q1 2.5-1.7 2.7H4.6q-2.7-.2-1.7-2.7zM12 9.5v4M12 16.7v.01',
  wind: 'M3 9h10.5a2.5 2.5 0 1 0-2.4-3.2M3 13h15a2.8 2.8 0 1 1-2.6 3.8M3 17h7',
} as const;

export type IconName = keyof typeof OUTLINES;

/** The app's mark: a filled flame on the same grid. */
export const FLAME_MARK =
  'M12,2c0.6,3.1 2.3,4.8 4,6.6c1.6,1.7 3,3.6 3,6.4a7,7 0,0 1,-14 0c0,-2 0.8,-3.7 2,-5c0.3,1.3 0.9,2.1 1.8,2.6C8.5,8.5 9.6,4.7 12,2zM12,12.8c-1.6,1.6 -2.8,2.8 -2.8,4.4a2.8,2.8 0,0 0,5.6 0c0,-1.6 -1.2,-2.8 -2.8,-4.4z';
