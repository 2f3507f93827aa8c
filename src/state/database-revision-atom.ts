import { atom } from 'jotai';

/** Increases after each committed write, which makes the focused screen query again. */
export const databaseRevisionAtom = atom(0);
