import { atom } from 'jotai';

/** True while a chart shows its readout, which overlaps the content above the plot. */
export const isReadoutVisibleAtom = atom(false);
