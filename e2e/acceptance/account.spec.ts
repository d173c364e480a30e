import { expect } from '@playwright/test';

import { PASSWORD } from '../support/back-office';
import { launchSignedIn, test } from '../support/fixtures';
import { getField, submitForm } from '../support/forms';

test('registration opens Home with the linked supplies in the switcher', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createCustomer();
	const homeSupply = await backOffice.createSupply(customer);
	const shopSupply = await backOffice.createSupply(customer, {
		commodity: 'gas',
		address: 'Via Verdi 8, 10121 Torino TO',
	});
	await page.goto('/');

	await page.getByRole('button', { name: 'Create account' }).click();
	await submitForm(
		page,
		{
			'Customer code': customer.customerCode,
			'Tax code or VAT number': customer.taxCode,
			'E-mail': customer.email,
			Password: PASSWORD,
		},
		'Create account'
	);

	await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
	await page.getByRole('button', { name: 'Address: Via Garibaldi 12' }).click();
	await expect(page.getByRole('radio')).toContainText([
		homeSupply.pointCode,
		shopSupply.pointCode,
	]);
});

test('an invalid phone is refused inline, and a valid one persists after a relaunch', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const savedBodies: unknown[] = [];
	page.on('request', (request) => {
		if (request.method() === 'PATCH') savedBodies.push(request.postDataJSON());
	});
	await launchSignedIn(page, customer, '/profile');
	await page.getByRole('button', { name: 'Contact details' }).click();

	await submitForm(page, { Phone: '12ab' }, 'Save');
	await expect(page.getByRole('alert')).toHaveText(/Enter 6 to 15 digits/);

	await submitForm(page, { Phone: '+393331234567' }, 'Save');
	await expect(page.getByText('Changes saved')).toBeVisible();
	expect(savedBodies).toEqual([{ phone: '+393331234567' }]);
	await expect(page).toHaveURL('/profile');

	await page.reload();
	await page.getByRole('button', { name: 'Contact details' }).click();
	await expect(getField(page, 'Phone')).toHaveValue('+393331234567');
});

test('a deletion request is confirmed, and a second one is blocked', async ({
	page,
	backOffice,
}) => {
	const customer = await backOffice.createRegisteredCustomer();
	const requestButton = page.getByRole('button', { name: 'Request data deletion' });
	await launchSignedIn(page, customer, '/profile');

	await requestButton.click();
	await page.getByRole('button', { name: 'Send request' }).click();

	await expect(page.getByText('Request received')).toBeVisible();
	await expect(requestButton).toBeDisabled();

	await page.reload();
	await expect(page.getByText('Request received')).toBeVisible();
	await expect(requestButton).toBeDisabled();
});
