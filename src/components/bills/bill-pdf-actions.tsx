import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bill } from '@/src/api/generated';
import { Button } from '@/src/components/ui/button';
import { RowGroup } from '@/src/components/ui/card';
import { IconCircle } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/notice';
import { PressableRow } from '@/src/components/ui/row';
import { useBillPdf } from '@/src/hooks/use-bill-pdf';
import { useIsOnline } from '@/src/hooks/use-is-online';

export function BillPdfActions({ bill }: { bill: Bill }) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { hasSavedCopy, hasFailed, pendingAction, startAction } = useBillPdf(bill);

	return (
		<>
			<View className="flex-row flex-wrap gap-2">
				<Button
					icon={Download}
					label={t('bills.pdf.download')}
					isDisabled={!isOnline}
					isBusy={pendingAction === 'download'}
					onPress={() => startAction('download')}
					className="max-w-full grow-[4]"
				/>
				<Button
					variant="secondary"
					icon={Share}
					label={t('bills.pdf.share')}
					isDisabled={!isOnline && !hasSavedCopy}
					isBusy={pendingAction === 'share'}
					onPress={() => startAction('share')}
					className="grow"
				/>
			</View>
			{hasFailed && (
				<Notice
					isAlert
					icon={FileX}
					tone="warning"
					message={t('errors.document_not_available')}
				/>
			)}
			{hasSavedCopy && (
				<RowGroup>
					<PressableRow
						title={t('bills.pdf.openSavedCopy')}
						subtitle={t('bills.pdf.savedCopyHint')}
						leading={<IconCircle icon={FileCheck} />}
						onPress={() => startAction('openSavedCopy')}
					/>
				</RowGroup>
			)}
		</>
	);
}
