// Renders the store icons and the splash image into assets/.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_GRADIENT, BRAND_SPARK_COLOR, SPARK_PATH } from '../src/theme/brand.ts';

const GRADIENT = `<linearGradient id="brand" x2="1" y2="1">${BRAND_GRADIENT.map(
	(color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`
).join('')}</linearGradient>`;

function drawBackground(cornerRadius = 0): string {
	return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawSpark(scale: number, color: string = BRAND_SPARK_COLOR): string {
	return `<path transform="scale(${scale})" fill="${color}" d="${SPARK_PATH}"/>`;
}

const IMAGES = [
	{ name: 'icon', size: 1024, content: drawBackground() + drawSpark(0.66) },
	{ name: 'adaptive-icon-background', size: 1024, content: drawBackground() },
	// Android masks an adaptive icon to a circle of two thirds of the canvas.
	{ name: 'adaptive-icon-foreground', size: 1024, content: drawSpark(0.46) },
	{ name: 'splash-icon', size: 512, content: drawBackground(30) + drawSpark(0.62) },
	{ name: 'notification-icon', size: 96, content: drawSpark(0.92, '#FFFFFF') },
];

for (const { name, size, content } of IMAGES) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${GRADIENT}${content}</svg>`;
	writeFileSync(`assets/${name}.png`, new Resvg(svg).render().asPng());
}
