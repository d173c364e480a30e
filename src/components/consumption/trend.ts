import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

/** The look of a change in usage or cost, the same on every screen. */
export const TREND_STYLES = {
	more: { icon: TrendingUp, tone: 'warning', color: 'warning' },
	less: { icon: TrendingDown, tone: 'success', color: 'success' },
	same: { icon: Equal, tone: 'neutral', color: 'muted' },
} as const;

export function getDirection(difference: number): keyof typeof TREND_STYLES {
	if (difference === 0) return 'same';
	return difference > 0 ? 'more' : 'less';
}
