import { SkiaChart, SkiaRenderer } from '@wuba/react-native-echarts';
import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as registerModules, type EChartsInitOpts } from 'echarts/core';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';

import { isJsonEqual } from '@/domain/equality';

import type { ChartOption } from './chart-option';

registerModules([SkiaRenderer, LineChart, BarChart, GridComponent]);

// The type of `renderer` lists only the two renderers that echarts ships.
const SKIA_RENDERER = 'skia' as EChartsInitOpts['renderer'];

export interface ChartCanvasProps {
  option: ChartOption;
  width: number;
  height: number;
}

function ChartCanvasContent({ option, width, height }: ChartCanvasProps): ReactElement {
  const rootRef = useRef(null);

  useLayoutEffect(() => {
    const chart = init(rootRef.current, null, { renderer: SKIA_RENDERER, width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }, [height, option, width]);

  // The library's own handler would capture every touch, and stop the page from scrolling.
  return <SkiaChart ref={rootRef} width={width} height={height} handleGesture={false} />;
}

/** Each render builds a new option, so the canvas compares by value and redraws only on a change. */
export const ChartCanvas = memo(ChartCanvasContent, isJsonEqual);
