import { expect, type Page } from '@playwright/test';

import { GATEWAY_URL } from '../support/addresses';
import { PASSWORD } from '../support/back-office';
import { launchSignedIn, test } from '../support/fixtures';
import { getField, submitForm } from '../support/forms';

const NEW_PASSWORD = 'another horse favilla';

async function signIn(page: Page, email: string, password: string) {
	await submitForm(page, { 'E-mail': email, Password: password }, 'Sign in');
}

async function signOut(page: Page) {
	await page.getByRole('button', { name: 'Sign out' }).click();
	await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function waitForResetLink(page: Page, recipient: string) {
	async function findResetLink() {
		const response = await page.request.get(`${GATEWAY_URL}/mails`, {
			params: { to: recipient },
		});
		const mails: { links: string[] }[] = await response.json();
		return mails.flatMap((mail) => mail.links).find((link) => link.includes('/auth/reset'));
	}

	await expect.poll(findResetLink, { timeout: 60_000 }).toBeDefined();
	return String(await findResetLink());
}

test('a forgotten password is replaced through the link in the mail', async ({
	page,
	backOffice,
}) => {
	const { email } = await backOffice.createRegisteredCustomer();
	await page.goto('/');
	await page.getByRole('button', { name: 'Forgot password' }).click();
	await submitForm(page, { 'E-mail': email }, 'Send link');
	await expect(page.getByText('Check your inbox')).toBeVisible();

	const resetLink = await waitForResetLink(page, email);
	const resetPage = await page.context().newPage();
	await resetPage.goto(resetLink);
	await submitForm(resetPage, { 'New password': NEW_PASSWORD }, 'Save password');
	await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();
	await resetPage.goto(resetLink);
	await expect(resetPage.getByText('This link has expired')).toBeVisible();

	await page.getByRole('button', { name: 'Back to Sign in' }).click();
	await signIn(page, email, PASSWORD);
	await expect(page.getByText('E-mail or password is not correct.')).toBeVisible();
	await signIn(page, email, NEW_PASSWORD);
	await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a password change ends the session on another phone and keeps this one', async ({
	page,
	browser,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const otherPage = await browser.newPage();
	await launchSignedIn(otherPage, customer, '/profile');
	await expect(otherPage.getByText(customer.customerCode).first()).toBeVisible();
	await launchSignedIn(page, customer, '/profile');

	await page.getByRole('button', { name: 'Change password' }).click();
	await submitForm(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD }, 'Save');
	await expect(page.getByText('Password changed')).toBeVisible();

	await expect(otherPage.getByText('Your session has ended. Sign in again.')).toBeVisible();
	await page.getByRole('button', { name: 'Contact details' }).click();
	await submitForm(page, { Phone: '3331234567' }, 'Save');
	await expect(page.getByText('Changes saved')).toBeVisible();
	await otherPage.close();
});

test('a changed sign-in e-mail signs in after a sign-out', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const newEmail = `new-${customer.email}`;
	await launchSignedIn(page, customer, '/profile');

	await page.getByRole('button', { name: 'Sign-in e-mail' }).click();
	await submitForm(page, { 'New e-mail': newEmail, 'Current password': 'wrong' }, 'Save');
	await expect(page.getByText('The password is not correct.')).toBeVisible();
	await submitForm(page, { 'Current password': PASSWORD }, 'Save');
	await expect(page.getByText('Sign-in e-mail changed')).toBeVisible();

	await signOut(page);
	await signIn(page, newEmail, PASSWORD);
	await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

for (const [formName, label, input, expectedValue] of [
	['Personal details', 'Tax code', ' rss mra 70a01 z50qq ', 'RSSMRA70A01Z50QQ'],
	['Company details', 'VAT number', 'IT 01234560017', '01234560017'],
	['Contact details', 'Phone', '+39 333 123 4567', '+393331234567'],
]) {
	test(`"${input}" is stored as "${expectedValue}"`, async ({ page, backOffice }) => {
		const customer = await backOffice.createRegisteredCustomer({
			type: 'business',
			companyName: 'Caffè Campione S.r.l.',
			vatNumber: '09876540015',
		});
		await launchSignedIn(page, customer, '/profile');

		await page.getByRole('button', { name: formName }).click();
		await submitForm(page, { [label]: input }, 'Save');
		await expect(page.getByText('Changes saved')).toBeVisible();

		// A sign-out deletes the cache, so the value below comes from the server.
		await signOut(page);
		await launchSignedIn(page, customer, '/profile');
		await page.getByRole('button', { name: formName }).click();
		await expect(getField(page, label)).toHaveValue(expectedValue);
	});
}

test('leaving a form with unsaved changes asks first', async ({ page, backOffice }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer, '/profile');
	await page.getByRole('button', { name: 'Personal details' }).click();
	await getField(page, 'First name').fill('Anna');

	await page.getByRole('button', { name: 'Back' }).click();
	await page.getByRole('button', { name: 'Discard changes' }).click();

	await expect(page.getByText('Giulia Esempio')).toBeVisible();
});
