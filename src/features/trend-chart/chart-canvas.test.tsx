// Installs the CanvasKit bindings, which the headless entry point needs when it is evaluated.
import '@shopify/react-native-skia';

import { drawOffscreen, getSkiaExports } from '@shopify/react-native-skia/lib/module/headless';
import { render, screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates';
import { lightColors } from '@/ui/tokens';

import { ChartCanvas } from './chart-canvas';
import { buildChartOption, type ChartSeries } from './chart-option';

// The plot spans 8 to 108 in both directions: 10 pixels per day, and 10 per unit of value.
const CANVAS_SIZE = 116;
const RANGE = { startDate: '2027-01-01', endDate: '2027-01-11' };
const TICKS = [0, 10];
const ACCENT_PIXEL = [0x43, 0x49, 0xcf, 0xff];
const TRANSPARENT_PIXEL = [0, 0, 0, 0];

const POINTS = [
  { date: '2027-01-01', value: 2 },
  { date: '2027-01-03', value: 6 },
  { date: '2027-01-11', value: 6 },
];

/** Rasterizes what the Skia renderer puts on its canvas, and returns a reader of RGBA pixels. */
async function drawChart(series: Omit<ChartSeries, 'ticks'>, range = RANGE) {
  const option = buildChartOption(
    { ...series, ticks: TICKS },
    { range, width: CANVAS_SIZE },
    lightColors,
  );
  render(<ChartCanvas option={option} width={CANVAS_SIZE} height={CANVAS_SIZE} />);
  const drawing = screen.UNSAFE_getByProps({ pointerEvents: 'auto' }).props.children;
  screen.unmount();

  // Skia has its own React reconciler, which `drawOffscreen` awaits without `act`.
  jest.replaceProperty(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
  const surface = getSkiaExports().Skia.Surface.Make(CANVAS_SIZE, CANVAS_SIZE);
  const pixels = (await drawOffscreen(surface, drawing)).readPixels();

  return function readPixel(x: number, y: number) {
    const offset = 4 * (y * CANVAS_SIZE + x);
    return [...pixels.slice(offset, offset + 4)];
  };
}

// CanvasKit is loaded outside the Jest sandbox, and accepts gradient colors only in its own arrays.
beforeEach(() => {
  const { MakeLinearGradient } = CanvasKit.Shader;
  jest
    .spyOn(CanvasKit.Shader, 'MakeLinearGradient')
    .mockImplementation((start, end, colors, ...options) => {
      const channels = CanvasKit.BLACK.constructor.from(colors.flatMap((color) => [...color]));
      return MakeLinearGradient(start, end, channels, ...options);
    });
});

afterEach(() => jest.restoreAllMocks());

it('draws a point at the position of its date and value', async () => {
  const readPixel = await drawChart({ seriesType: 'line', points: POINTS });

  expect(readPixel(28, 48)).toEqual(ACCENT_PIXEL);
});

it('joins the points with a line', async () => {
  const readPixel = await drawChart({ seriesType: 'line', points: POINTS });

  expect([readPixel(68, 44), readPixel(68, 48)]).toEqual([TRANSPARENT_PIXEL, ACCENT_PIXEL]);
});

it('draws a single point whole on the edge of the plot', async () => {
  const readPixel = await drawChart({ seriesType: 'line', points: POINTS.slice(-1) });

  expect([readPixel(105, 48), readPixel(110, 48)]).toEqual([ACCENT_PIXEL, ACCENT_PIXEL]);
});

it('draws a bar on its date, up to its value', async () => {
  const readPixel = await drawChart({ seriesType: 'bar', points: POINTS });

  expect([readPixel(108, 45), readPixel(108, 51)]).toEqual([TRANSPARENT_PIXEL, ACCENT_PIXEL]);
});

it('draws 2,000 points', async () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({
    date: addDays('2021-07-22', index),
    value: 5.95,
  }));

  const readPixel = await drawChart(
    { seriesType: 'line', points },
    { ...RANGE, startDate: '2021-07-22' },
  );

  expect(readPixel(58, 48)).toEqual(ACCENT_PIXEL);
});
