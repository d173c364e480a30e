import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '@/src/hooks/use-sync';
import { useColors } from '@/src/theme/theme-context';

/** The `refreshControl` of every list. Android passes the scroll view in through `props`. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
	const colors = useColors();
	const { isRefreshing, refresh } = useRefresh();

	return (
		<RefreshControl
			{...props}
			refreshing={isRefreshing}
			onRefresh={() => void refresh()}
			tintColor={colors.accent}
			colors={[colors.accent]}
			progressBackgroundColor={colors.surface}
		/>
	);
}
