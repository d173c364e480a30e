import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchBillPdf } from '@/src/api/bills';
import type { Bill } from '@/src/api/generated';
import { getPdfFileName } from '@/src/domain/bill-document';
import { playResultHaptic } from '@/src/services/haptics';
import { useServices } from '@/src/services/services-context';
import type { DocumentFile } from '@/src/services/types';

import { useIsOnline } from './use-is-online';

type PdfAction = 'download' | 'share' | 'openSavedCopy';

type BillPdf = {
	hasSavedCopy: boolean;
	hasFailed: boolean;
	pendingAction: PdfAction | null;
	/** Does nothing while another action is pending. */
	startAction: (action: PdfAction) => void;
};

/** Download always asks the server. Share does too, and uses the saved copy only when offline. */
export function useBillPdf(bill: Bill): BillPdf {
	const { documentStorage } = useServices();
	const isOnline = useIsOnline();
	const file: DocumentFile = { name: getPdfFileName(bill), mimeType: 'application/pdf' };
	const savedCopy = useQuery({
		queryKey: ['savedDocument', file.name],
		queryFn: () => documentStorage.hasFile(file),
	});

	async function runAction(action: PdfAction): Promise<void> {
		if (action === 'download' || (action === 'share' && isOnline)) {
			await documentStorage.saveFile(file, await fetchBillPdf(bill.id));
			await savedCopy.refetch();
			playResultHaptic('success');
		}
		await (action === 'share'
			? documentStorage.shareFile(file)
			: documentStorage.openFile(file));
	}

	const { mutate, isPending, isError, variables } = useMutation({
		mutationFn: runAction,
		onError: () => playResultHaptic('error'),
	});

	return {
		hasSavedCopy: savedCopy.data ?? false,
		hasFailed: isError,
		pendingAction: isPending ? variables : null,
		startAction(action) {
			if (!isPending) mutate(action);
		},
	};
}
