import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

export const DATA_DIR = path.join(ROOT, 'data');

/** The built data package and its PDFs. */
export const GENERATED_DIR = path.join(ROOT, 'generated');

/** The production web build. */
export const DIST_DIR = path.join(ROOT, 'dist');

/** Scratch output of the checks, benchmarks and screenshots. */
export const BUILD_DIR = path.join(ROOT, '.build');

/** A path as the user typed it. npm moves to the project's root, and notes where it was called. */
export const userPath = (typed: string) => path.resolve(process.env.INIT_CWD ?? '', typed);
