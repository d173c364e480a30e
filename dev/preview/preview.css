/* Keeps the app at a phone's width in a desktop window. */
#root,
[aria-modal='true'] {
	width: 100%;
	max-width: 430px;
	margin-inline: auto;
}

/* react-native-web draws a thin Material switch with a teal thumb. This redraws it as on iOS. */
div:has(> input[role='switch']) {
	width: 51px !important;
	height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
	height: 100% !important;
	border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
	left: 2px !important;
	width: 27px !important;
	height: 27px !important;
	margin: 0 !important;
	background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
	left: 22px !important;
}
