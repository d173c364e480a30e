@font-face {
	font-family: Lexend;
	src: url('lexend-400.woff');
	font-display: swap;
}

@font-face {
	font-family: Lexend;
	font-weight: 700;
	src: url('lexend-700.woff');
	font-display: swap;
}

/* The tokens of the app's theme. */
:root {
	color-scheme: light dark;
	--background: #f7f3ec;
	--surface: #fffdf9;
	--outline: #8f816c;
	--text: #1d1712;
	--muted: #6a5c4a;
	--accent: #b04a18;
	--on-accent: #ffffff;
	--danger: #b3202c;
}

@media (prefers-color-scheme: dark) {
	:root {
		--background: #15110e;
		--surface: #211b16;
		--outline: #85776a;
		--text: #f6efe4;
		--muted: #b5a793;
		--accent: #f29463;
		--on-accent: #24120a;
		--danger: #ff9494;
	}
}

* {
	box-sizing: border-box;
	margin: 0;
	font: inherit;
}

body {
	max-width: 26rem;
	margin: auto;
	padding: 3rem 1.5rem;
	background: var(--background);
	color: var(--text);
	font:
		1rem/1.45 Lexend,
		system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}

:focus-visible {
	outline: 2px solid var(--accent);
	outline-offset: 2px;
}

header {
	display: flex;
	align-items: center;
	gap: 0.75rem;
	font-size: 1.25rem;
	font-weight: 700;
}

header img {
	border-radius: 0.875rem;
}

h1 {
	margin: 2rem 0 0.5rem;
	font-size: 1.75rem;
	font-weight: 700;
	line-height: 1.2;
}

p,
label {
	color: var(--muted);
}

label {
	display: block;
	margin: 1.75rem 0 0.375rem;
	font-size: 0.75rem;
	font-weight: 700;
	letter-spacing: 0.06em;
	text-transform: uppercase;
}

.field {
	display: flex;
	border: 1px solid var(--outline);
	border-radius: 0.875rem;
	background: var(--surface);
}

.field > * {
	min-height: 3.25rem;
	padding: 0 1rem;
	border: 0;
	border-radius: inherit;
	background: none;
	color: inherit;
}

.field input {
	flex: 1;
	min-width: 0;
}

.field button {
	flex: none;
	color: var(--accent);
	font-size: 0.875rem;
	font-weight: 700;
	cursor: pointer;
}

.note {
	margin-top: 0.5rem;
	font-size: 0.8125rem;
}

.invalid .field {
	border-color: var(--danger);
}

.invalid .note {
	color: var(--danger);
}

.action {
	display: block;
	width: 100%;
	margin-top: 1.5rem;
	padding: 0.9rem;
	border: 0;
	border-radius: 1rem;
	background: var(--accent);
	color: var(--on-accent);
	font-weight: 700;
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}

.action:active,
.action:disabled {
	opacity: 0.7;
}
