import type { en } from '../en';

export const bills: typeof en.bills = {};
