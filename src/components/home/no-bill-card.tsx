import { useTranslation } from 'react-i18next';

import { LatestBillHeader } from '@/src/components/bills/latest-bill-header';
import { Card } from '@/src/components/ui/card';
import { Text } from '@/src/components/ui/text';

/** Takes the position of the latest bill when the phone holds none for the site. */
export function NoBillCard({ isFirstBillExpected }: { isFirstBillExpected: boolean }) {
	const { t } = useTranslation();
	const wording = isFirstBillExpected ? 'firstBill' : 'noRecentBill';

	return (
		<Card accessible>
			<LatestBillHeader>
				<Text variant="title" color="onBrand" className="pb-1">
					{t(`home.${wording}.title`)}
				</Text>
				<Text color="onBrandMuted">{t(`home.${wording}.message`)}</Text>
			</LatestBillHeader>
		</Card>
	);
}
