/* Keeps the app at a phone's width in a desktop window. */
#root,
[aria-modal='true'] {
	width: 100%;
	max-width: 430px;
	margin-inline: auto;
}
