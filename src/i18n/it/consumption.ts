import type { en } from '../en';

export const consumption: typeof en.consumption = {};
