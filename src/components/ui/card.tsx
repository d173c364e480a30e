import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className, ...props }: ViewProps) {
	return <View className={clsx(CARD_CLASS_NAME, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps) {
	return (
		<Pressable
			role="button"
			className={clsx(CARD_CLASS_NAME, 'active:opacity-70', className)}
			{...props}
		/>
	);
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren) {
	const rows = Children.toArray(children).filter(isValidElement);

	return (
		<Card>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <View className="h-px bg-border" />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}

type GroupedCellProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One cell of a virtualized list. Consecutive cells look like a single `RowGroup`. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps) {
	return (
		<View
			className={clsx(
				'overflow-hidden border-x border-b border-border bg-surface',
				isFirst && 'rounded-t-card border-t',
				isLast && 'rounded-b-card'
			)}
		>
			{children}
		</View>
	);
}
