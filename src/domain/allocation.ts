/**
 * Splits the integer `total` into integers proportional to `weights`. Rounding the running total,
 * and not each part, makes the parts sum to `total` exactly.
 */
export function allocateProportionally(total: number, weights: readonly number[]): number[] {
	const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
	let runningWeight = 0;
	let allocated = 0;

	return weights.map((weight) => {
		runningWeight += weight;
		const part = Math.round((total * runningWeight) / totalWeight) - allocated;
		allocated += part;
		return part === 0 ? 0 : part;
	});
}
