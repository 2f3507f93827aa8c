import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';

interface Icon {
  name: string;
  source: 'calendar' | 'calendar-monochrome';
  sizePx: number;
  /** Margin around the 100 x 100 source, in its units. A negative value crops it. */
  padding: number;
  background?: string;
}

const SQUARE = '<rect width="100" height="100" fill="#4349CF" />';
const ROUNDED_SQUARE = '<rect width="100" height="100" rx="23" fill="#4349CF" />';

// Android launchers show only the central two thirds of an adaptive icon.
const ADAPTIVE_PADDING = 30;

const ICONS: Icon[] = [
  { name: 'icon', source: 'calendar', sizePx: 1024, padding: 0, background: SQUARE },
  { name: 'splash-icon', source: 'calendar', sizePx: 1024, padding: 0, background: ROUNDED_SQUARE },
  { name: 'adaptive-icon', source: 'calendar', sizePx: 1024, padding: ADAPTIVE_PADDING },
  {
    name: 'monochrome-icon',
    source: 'calendar-monochrome',
    sizePx: 1024,
    padding: ADAPTIVE_PADDING,
  },
  { name: 'notification-icon', source: 'calendar-monochrome', sizePx: 96, padding: -13 },
];

function renderIcon({ source, sizePx, padding, background = '' }: Icon): Buffer {
  const foreground = readFileSync(`assets/sources/${source}.svg`, 'utf8');
  const viewBoxSize = 100 + 2 * padding;
  const viewBox = [-padding, -padding, viewBoxSize, viewBoxSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${background}${foreground}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render().asPng();
}

for (const icon of ICONS) {
  writeFileSync(`assets/${icon.name}.png`, renderIcon(icon));
}
