export const supplies = {
	switcher: {
		name: 'Address',
		title: 'Your supplies',
		search: 'Search',
		searchPlaceholder: 'Address, POD or PDR',
		noMatch: 'No supply matches “{{query}}”.',
	},
};
