import type { en } from '../en';

export const supplies: typeof en.supplies = {};
