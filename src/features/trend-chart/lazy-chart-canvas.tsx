import type { ReactElement } from 'react';

import type * as CanvasModule from './chart-canvas';

/** Evaluates echarts and Skia when the first chart is drawn, so that launch does not pay for them. */
export function LazyChartCanvas(props: CanvasModule.ChartCanvasProps): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is evaluated at launch.
  const { ChartCanvas } = require('./chart-canvas') as typeof CanvasModule;
  return <ChartCanvas {...props} />;
}
