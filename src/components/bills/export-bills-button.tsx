import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/button';
import { createBillsCsv } from '@/src/domain/bill-export';
import type { BillWithSupply } from '@/src/domain/bill-filters';
import type { OlderBillsState } from '@/src/hooks/use-bill-history';
import { useToday } from '@/src/hooks/use-today';
import { useServices } from '@/src/services/services-context';
import type { DocumentFile } from '@/src/services/types';
import { showToast } from '@/src/store/toast-store';

type ExportBillsButtonProps = { entries: BillWithSupply[]; olderBillsState: OlderBillsState };

/** Shares `entries` as a CSV file. It refuses while older bills are missing from them. */
export function ExportBillsButton({ entries, olderBillsState }: ExportBillsButtonProps) {
	const { t } = useTranslation();
	const { documentStorage } = useServices();
	const today = useToday();

	async function shareCsv() {
		const labels = {
			columns: t('bills.export.columns', { returnObjects: true }),
			commodities: t('common.commodity', { returnObjects: true }),
			statuses: t('common.billStatus', { returnObjects: true }),
		};
		const file: DocumentFile = {
			name: `${t('bills.export.fileName', { date: today })}.csv`,
			mimeType: 'text/csv',
		};
		await documentStorage.saveFile(file, createBillsCsv(entries, labels, today));
		await documentStorage.shareFile(file);
	}

	const { mutate, isPending } = useMutation({
		mutationFn: shareCsv,
		onError: () => showToast(t('bills.export.failed'), 'error'),
	});

	return (
		<Button
			variant="text"
			icon={FileSpreadsheet}
			label={t('bills.export.action')}
			isBusy={isPending || olderBillsState === 'loading'}
			isDisabled={entries.length === 0}
			onPress={() =>
				olderBillsState === 'loaded'
					? mutate()
					: showToast(t('bills.export.incomplete'), 'error')
			}
			className="shrink"
		/>
	);
}
