/** The gradient of the logo and the latest-bill header. Text on it uses `onBrand`. */
export const BRAND_GRADIENT = ['#2A160D', '#7A2F10', '#B04A18'] as const;
export const BRAND_SPARK_COLOR = '#FFD79A';

/** The logo's four-pointed spark, in a 100 by 100 box centred on the origin. */
export const SPARK_PATH = 'M0-50C4-18 18-4 50 0C18 4 4 18 0 50C-4 18-18 4-50 0C-18-4-4-18 0-50Z';

/** A digit wheel of the drawn meter, which is dark in both themes. Text on it uses `onBrand`. */
export const METER_WHEEL_GRADIENT = ['#0B0806', '#332A22', '#0B0806'] as const;
