import { useWindowDimensions } from 'react-native';

/** The window width, at 100% text, below which two columns of text do not fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether the phone's text size calls for stacked layouts without decorative icons. */
export function useIsTextLarge(): boolean {
	const { width, fontScale } = useWindowDimensions();

	return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
