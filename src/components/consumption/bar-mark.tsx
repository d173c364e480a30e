import { useId } from 'react';
import { Defs, G, Line, Pattern, Rect } from 'react-native-svg';

import type { BarVariant } from '@/src/domain/consumption-series';
import { useColors } from '@/src/theme/theme-context';

/** Keeps 0.4 visible beside 120,000, and taller than the zero mark. */
const MIN_BAR_HEIGHT = 4;
const ZERO_MARK_HEIGHT = 2;
const MAX_CORNER_RADIUS = 6;
const OUTLINE_WIDTH = 1.5;
const HATCH_PERIOD = 5;
const DASH_LENGTH = 6;
const UNSELECTED_OPACITY = 0.5;

type BarMarkProps = {
	variant: BarVariant;
	x: number;
	width: number;
	baselineY: number;
	/** The distance above the baseline. A negative height draws below it. */
	height: number;
	color: string;
	isSelected: boolean;
};

/** One bar inside an `Svg`: solid, hatched, outlined, a baseline mark or a dash. */
export function BarMark({ variant, x, width, baselineY, height, color, isSelected }: BarMarkProps) {
	const colors = useColors();
	const patternId = useId();

	if (variant === 'missing') {
		const dashX = x + (width - DASH_LENGTH) / 2;
		const dashY = baselineY - DASH_LENGTH;
		return (
			<Line
				x1={dashX}
				x2={dashX + DASH_LENGTH}
				y1={dashY}
				y2={dashY}
				stroke={isSelected ? colors.text : colors.outline}
				strokeWidth={OUTLINE_WIDTH}
				strokeLinecap="round"
			/>
		);
	}

	const barHeight =
		variant === 'zero' ? ZERO_MARK_HEIGHT : Math.max(MIN_BAR_HEIGHT, Math.abs(height));
	const isOutlined = variant === 'estimated' || variant === 'partial';
	const inset = isOutlined ? OUTLINE_WIDTH / 2 : 0;
	const fills = { actual: color, zero: color, estimated: `url(#${patternId})`, partial: 'none' };
	const shape = {
		x: x + inset,
		y: (height < 0 ? baselineY : baselineY - barHeight) + inset,
		width: width - 2 * inset,
		height: barHeight - 2 * inset,
		rx: Math.min(MAX_CORNER_RADIUS, width / 4, barHeight / 2),
	};

	return (
		<G>
			{variant === 'estimated' && (
				<Defs>
					<Pattern
						id={patternId}
						width={HATCH_PERIOD}
						height={HATCH_PERIOD}
						patternUnits="userSpaceOnUse"
						patternTransform="rotate(45)"
					>
						<Rect width={HATCH_PERIOD / 2} height={HATCH_PERIOD} fill={color} />
					</Pattern>
				</Defs>
			)}
			{/* Hides the grid lines and last year's bar behind a translucent or hollow bar. */}
			<Rect {...shape} fill={colors.surface} />
			<Rect
				{...shape}
				opacity={isSelected || variant === 'zero' ? 1 : UNSELECTED_OPACITY}
				fill={fills[variant]}
				stroke={isOutlined ? color : 'none'}
				strokeWidth={OUTLINE_WIDTH}
			/>
		</G>
	);
}
