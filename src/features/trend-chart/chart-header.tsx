import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isReadoutVisibleAtom } from './readout-atom';

/** The figures above a chart. They are hidden while the readout would cover part of them. */
export function ChartHeader({ children }: { children: ReactNode }): ReactElement {
  const isReadoutVisible = useAtomValue(isReadoutVisibleAtom);
  return <View style={isReadoutVisible && styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
