import { useEffect, useState, type ReactElement } from 'react';

import { waitForPaint } from '@/state/wait-for-paint';

import type * as CanvasModule from './chart-canvas';

/**
 * Evaluates echarts and Skia when the first chart is drawn, so that launch does not pay for them.
 * The rest of the screen is drawn first.
 */
export function LazyChartCanvas(props: CanvasModule.ChartCanvasProps): ReactElement | null {
  const [isScreenDrawn, setIsScreenDrawn] = useState(false);

  useEffect(() => {
    void waitForPaint().then(() => setIsScreenDrawn(true));
  }, []);

  if (!isScreenDrawn) {
    return null;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import is evaluated at launch.
  const { ChartCanvas } = require('./chart-canvas') as typeof CanvasModule;
  return <ChartCanvas {...props} />;
}
