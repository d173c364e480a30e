import { expect } from '@playwright/test';

import { addDays } from '@/src/domain/calendar';

import { API_URL } from '../support/addresses';
import { today } from '../support/back-office';
import { launchSignedIn, openTab } from '../support/fixtures';
import { presetPermission } from '../support/notifications';
import { captureScreens, DEMO_LOGINS } from '../support/screens';

const MESSAGES_URL = `${API_URL}/messages?*`;

captureScreens('Messages in each state', async ({ page, strings, capture }) => {
	await page.route(MESSAGES_URL, () => {});
	await launchSignedIn(page, DEMO_LOGINS.household, '/messages');
	await expect(page.getByRole('progressbar')).toBeVisible();
	await capture('messages-loading');

	await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.loadFailed)).toBeVisible();
	await capture('messages-error');

	await page.unroute(MESSAGES_URL);
	await page.getByRole('button', { name: strings.common.tryAgain }).click();
	await expect(page.getByText(strings.messages.markAllRead)).toBeVisible();
	await capture('messages');

	await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 503 }));
	await page.reload();
	await expect(page.getByText(strings.common.refreshFailed)).toBeVisible();
	await capture('messages-stale');

	await page.context().setOffline(true);
	await expect(page.getByText(/^Offline/)).toBeVisible();
	await capture('messages-offline');
});

captureScreens('Message detail', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	await launchSignedIn(page, customer, '/messages');
	await expect(page.getByText(strings.messages.empty.title)).toBeVisible();
	await capture('messages-empty');

	await backOffice.createBill(await backOffice.createSupply(customer));
	await page.reload();
	await page.getByRole('button', { name: `${strings.messages.unread},` }).click();
	await expect(page.getByText(strings.messages.viewBill)).toBeVisible();
	await capture('message-bill');

	await page.goto('/messages/unknown');
	await expect(page.getByText(strings.messages.notFound.title)).toBeVisible();
	await capture('message-unknown');
});

captureScreens('Messages with extreme values', async ({ page, backOffice, strings, capture }) => {
	const customer = await backOffice.createRegisteredCustomer();
	const paragraph =
		'Il distributore locale sostituirà i contatori della tua zona. L’intervento è gratuito e dura circa trenta minuti.';
	await backOffice.publish(
		'messages',
		Array.from({ length: 501 }, (_, index) => ({
			customerCode: customer.customerCode,
			reference: `notice-${index}`,
			title: 'Proposta di modifica unilaterale delle condizioni economiche del contratto di fornitura',
			body: Array(6).fill(paragraph).join('\n\n'),
		}))
	);
	await launchSignedIn(page, customer, '/messages');
	const rows = page.getByRole('button', { name: `${strings.messages.unread},` });
	await expect(rows.first()).toBeVisible();
	await capture('messages-extreme');

	const olderButton = page.getByRole('button', { name: strings.messages.older.show });
	await expect(async () => {
		await olderButton.scrollIntoViewIfNeeded();
		await expect(olderButton).toBeInViewport({ timeout: 1000 });
	}).toPass();
	await capture('messages-older');

	await rows.last().click();
	await expect(page.getByText(strings.messages.categories.communication)).toBeVisible();
	await capture('message-long');
});

captureScreens('Notification permission', async ({ page, backOffice, strings, capture }) => {
	await presetPermission(page, 'undetermined');
	await launchSignedIn(page, DEMO_LOGINS.household);
	await expect(page.getByText(strings.bills.latest)).toBeVisible();
	await capture('permission-prompt');

	// Playwright dismisses the dialog, which denies the permission.
	await page.getByRole('button', { name: strings.notifications.permission.turnOn }).click();
	await openTab(page, strings.common.tabs.profile);
	await expect(page.getByText(strings.notifications.permission.off)).toBeVisible();
	await capture('permission-denied', { height: 1100 });

	const customer = await backOffice.createRegisteredCustomer();
	const supply = await backOffice.createSupply(customer);
	const bill = await backOffice.createBill(supply);
	const imminentBill = await backOffice.createBill(supply, { dueDate: addDays(today, 1) });
	await launchSignedIn(page, customer, `/bills/${bill.id}`);
	await page.getByRole('switch', { name: strings.notifications.reminder.title }).click();
	await expect(page.getByText(strings.notifications.permission.reminderHint)).toBeVisible();
	await capture('reminder-denied');

	await page.goto(`/bills/${imminentBill.id}`);
	await expect(page.getByRole('switch')).toBeDisabled();
	await capture('reminder-too-late');
});
