const input = document.getElementById('password');
const toggle = document.getElementById('toggle');

toggle.addEventListener('click', () => {
	input.type = input.type === 'password' ? 'text' : 'password';
	toggle.textContent = input.type === 'password' ? toggle.dataset.show : toggle.dataset.hide;
});

// The token is single use, so a second tap would replace the confirmation with "link expired".
input.form.addEventListener('submit', (event) => {
	event.submitter.disabled = true;
});
