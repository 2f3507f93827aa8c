import type { ReactElement } from 'react';

import { useHasPainted } from '@/state/use-has-painted';

import type * as CanvasModule from './chart-canvas';

/**
 * Evaluates echarts and Skia when the first chart is drawn, so that launch does not pay for them.
 * The rest of the screen is drawn first.
 */
export function LazyChartCanvas(props: CanvasModule.ChartCanvasProps): ReactElement | null {
  const hasPainted = useHasPainted();

  if (!hasPainted) {
    return null;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is evaluated at launch.
  const { ChartCanvas } = require('./chart-canvas') as typeof CanvasModule;
  return <ChartCanvas {...props} />;
}
