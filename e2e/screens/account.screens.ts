import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { PASSWORD } from '../support/back-office';
import { launchSignedIn } from '../support/fixtures';
import { getField, submitForm } from '../support/forms';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const PROFILE_URL = `${API_URL}/profile`;
const FULL_PROFILE = { height: 1400 };

async function pressButton(page: Page, name: string) {
	await page.getByRole('button', { name }).click();
}

captureScreens('Sign in', async ({ page, backOffice, strings, capture }) => {
	const { auth, errors } = strings;
	await page.goto('/');
	await expect(page.getByText(auth.signIn.tagline)).toBeVisible();
	await capture('sign-in');

	const credentials = { [auth.email]: 'name@example.com', [auth.password]: 'not my password' };
	await submitForm(page, credentials, auth.signIn.submit);
	await expect(page.getByText(errors.invalid_credentials)).toBeVisible();
	await capture('sign-in-refused');

	await page.route(`${API_URL}/auth/login`, () => {});
	await pressButton(page, auth.signIn.submit);
	await capture('sign-in-submitting');

	await page.route(PROFILE_URL, (route) => route.fulfill({ status: 401 }));
	await launchSignedIn(page, await backOffice.createRegisteredCustomer());
	await expect(page.getByText(errors.unauthorized)).toBeVisible();
	await capture('sign-in-expired');
});

captureScreens('Register', async ({ page, strings: { auth, errors }, capture }) => {
	await page.goto('/register');
	await expect(page.getByText(auth.register.billSection)).toBeVisible();
	await capture('register');

	await submitForm(
		page,
		{ [auth.register.taxId]: 'RSSMRA', [auth.email]: 'name@', [auth.password]: 'short' },
		auth.register.submit
	);
	await expect(page.getByText(errors.formats.taxCode)).toBeVisible();
	await capture('register-invalid', { height: 900 });
});

captureScreens('Forgot password', async ({ page, strings: { auth }, capture }) => {
	await page.goto('/forgot-password');
	await expect(page.getByText(auth.forgotPassword.introduction)).toBeVisible();
	await capture('forgot-password');

	await submitForm(page, { [auth.email]: 'name@example.com' }, auth.forgotPassword.submit);
	await expect(page.getByText(auth.forgotPassword.sentTitle)).toBeVisible();
	await capture('forgot-password-sent');
});

captureScreens('Profile, in each state', async ({ page, strings, capture }) => {
	const { common, profile } = strings;
	await page.route(PROFILE_URL, () => {});
	await launchSignedIn(page, DEMO_LOGINS.household, '/profile');
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('profile-loading');

	await page.route(PROFILE_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(common.loadFailed)).toBeVisible();
	await capture('profile-error');

	await page.unroute(PROFILE_URL);
	await pressButton(page, common.tryAgain);
	await expect(page.getByText(profile.personal.title)).toBeVisible();
	await capture('profile');
	await capture('profile-full', FULL_PROFILE);

	await page.route(PROFILE_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(common.refreshFailed)).toBeVisible();
	await capture('profile-stale');

	await page.context().setOffline(true);
	await expect(page.getByText(/^Offline/)).toBeVisible();
	await capture('profile-offline', FULL_PROFILE);

	await pressButton(page, profile.contact.title);
	await expect(page.getByText(profile.offlineHint)).toBeVisible();
	await capture('profile-contact-offline');
});

captureScreens('Profile forms', async ({ page, strings, capture }) => {
	const { common, errors, profile } = strings;
	await launchSignedIn(page, DEMO_LOGINS.business, '/profile');

	for (const name of ['personal', 'company', 'signInEmail', 'password'] as const) {
		await pressButton(page, profile[name].title);
		await expect(page.getByRole('button', { name: common.save })).toBeVisible();
		await capture(`profile-${name === 'signInEmail' ? 'email' : name}`);
		await pressButton(page, common.back);
	}

	await pressButton(page, profile.contact.title);
	await submitForm(page, { [profile.contact.phone]: '12ab' }, common.save);
	await expect(page.getByText(errors.formats.phone)).toBeVisible();
	await capture('profile-contact-invalid');

	await pressButton(page, common.back);
	await capture('profile-unsaved-changes');
});

captureScreens('Profile dialogs and sheets', async ({ page, backOffice, strings, capture }) => {
	const { common, profile } = strings;
	await launchSignedIn(page, await backOffice.createRegisteredCustomer(), '/profile');

	for (const name of ['language', 'theme'] as const) {
		await pressButton(page, profile.preferences[name]);
		await capture(`profile-${name}`);
		await pressButton(page, common.close);
	}

	await pressButton(page, profile.signOut.action);
	await capture('profile-sign-out');
	await pressButton(page, common.cancel);

	await pressButton(page, profile.deletion.action);
	await capture('profile-deletion');
	await pressButton(page, profile.deletion.confirm);
	await expect(page.getByText(profile.deletion.received)).toBeVisible();
	await capture('profile-deletion-received', { height: 1300 });

	await pressButton(page, profile.password.title);
	await getField(page, profile.password.current).fill(PASSWORD);
	await submitForm(page, { [profile.password.new]: 'another horse favilla' }, common.save);
	await expect(page.getByText(profile.password.saved)).toBeVisible();
	await capture('profile-saved');
});

captureScreens('Profile with extreme values', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer({
		type: 'business',
		firstName: 'Maria Vittoria Annunziata',
		lastName: 'Castiglioni della Gherardesca',
		companyName: 'Cooperativa Agricola Produttori Ortofrutticoli Riuniti S.r.l.',
		vatNumber: '01234560017',
	});
	for (let siteNumber = 1; siteNumber <= 25; siteNumber += 1) {
		const address = `Corso Amedeo di Savoia Duca d’Aosta ${siteNumber}, 80136 Napoli NA`;
		await backOffice.createSupply(customer, { address });
		await backOffice.createSupply(customer, { address, commodity: 'gas' });
	}
	await launchSignedIn(page, customer, '/profile');
	await expect(page.getByText(strings.profile.company.title)).toBeVisible();
	await capture('profile-extreme', { height: 1100 });

	await page.getByRole('button', { name: /\b50 / }).last().click();
	await expect(page.getByRole('button', { name: strings.common.back })).toBeVisible();
	await capture('profile-supplies');
});

captureScreens('An unknown route', async ({ page, strings, capture }) => {
	await page.goto('/no-such-route');
	await expect(page.getByText(strings.common.notFound.title)).toBeVisible();
	await capture('not-found');
});

captureScreens('A crash', async ({ page, strings, capture }) => {
	// A supply without an address makes Home throw while it renders.
	await page.route(`${API_URL}/supplies?*`, async (route) => {
		const response = await route.fetch();
		const {
			items: [supply],
		} = await response.json();
		await route.fulfill({
			response,
			json: { items: [{ ...supply, address: null }], nextCursor: null },
		});
	});
	await launchSignedIn(page, DEMO_LOGINS.household);
	await expect(page.getByText(strings.common.crash.title)).toBeVisible();
	await capture('crash');
});
