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
	top: 2px !important;
	left: 2px !important;
	width: 27px !important;
	height: 27px !important;
	margin: 0 !important;
	background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
	left: 22px !important;
}

/*
 * On a phone, the chart's drag gesture yields to a vertical scroll. In a browser, Gesture Handler
 * resets `touch-action` to `none` on every render, which would block that scroll.
 */
[role='radiogroup'] {
	touch-action: pan-y !important;
}

/* On a phone, a multiline field grows with its text. */
textarea {
	field-sizing: content;
}

/* Stands in for the system's notification banners. */
#notification-banners {
	position: fixed;
	inset: 8px 8px auto;
	z-index: 10000;
	display: grid;
	gap: 8px;
	max-width: 414px;
	margin-inline: auto;
}

#notification-banners button {
	display: grid;
	gap: 2px;
	padding: 12px 16px;
	border-radius: 20px;
	background: #2c2c2e;
	box-shadow: 0 8px 24px #0005;
	color: white;
	font:
		14px/1.35 system-ui,
		sans-serif;
	text-align: start;
}
