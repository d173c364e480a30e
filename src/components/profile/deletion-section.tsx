import { useMutation, useQueryClient } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/src/api/errors';
import { sendDeletionRequest } from '@/src/api/profile';
import { profileQuery } from '@/src/api/queries';
import { RowGroup } from '@/src/components/ui/card';
import { ConfirmDialog } from '@/src/components/ui/dialog';
import { Icon } from '@/src/components/ui/icon';
import { Notice } from '@/src/components/ui/notice';
import { PressableRow } from '@/src/components/ui/row';
import { Section } from '@/src/components/ui/section';
import { InlineError } from '@/src/components/ui/text-field';
import { getLocalDate } from '@/src/domain/calendar';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useIsOnline } from '@/src/hooks/use-is-online';
import { useFormatters } from '@/src/hooks/use-language';
import { playResultHaptic } from '@/src/services/haptics';

export function DeletionSection({ requestedAt }: { requestedAt: string | null }) {
	const { t } = useTranslation();
	const { formatDate } = useFormatters();
	const getErrorMessage = useErrorMessage();
	const queryClient = useQueryClient();
	const isOnline = useIsOnline();
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	const deletion = useMutation({
		mutationFn: () => sendDeletionRequest(queryClient),
		onSuccess: () => playResultHaptic('success'),
		// Another phone may have made the request, or it may have arrived despite a timeout.
		onError: () => void queryClient.invalidateQueries(profileQuery),
	});
	const isRequested =
		requestedAt !== null || getErrorCode(deletion.error) === 'deletion_already_requested';

	function openDialog() {
		deletion.reset();
		setIsDialogOpen(true);
	}

	return (
		<Section title={t('profile.deletion.section')}>
			{isRequested && (
				<Notice
					isAlert={!deletion.isIdle}
					icon={CircleCheck}
					tone="success"
					title={t('profile.deletion.received')}
					message={
						requestedAt === null
							? t('errors.deletion_already_requested')
							: t('profile.deletion.receivedMessage', {
									date: formatDate(getLocalDate(parseISO(requestedAt)), 'long'),
								})
					}
				/>
			)}
			<RowGroup>
				<PressableRow
					leading={<Icon icon={Trash} color="danger" />}
					title={t('profile.deletion.action')}
					titleColor="danger"
					trailing={null}
					isDisabled={isRequested || !isOnline}
					onPress={openDialog}
				/>
			</RowGroup>
			<ConfirmDialog
				isOpen={isDialogOpen && !isRequested}
				isDestructive
				isBusy={deletion.isPending}
				icon={Trash}
				title={t('profile.deletion.title')}
				message={t('profile.deletion.message')}
				confirmLabel={t('profile.deletion.confirm')}
				onConfirm={() => deletion.mutate()}
				onCancel={() => setIsDialogOpen(false)}
			>
				<Notice
					icon={Archive}
					title={t('profile.deletion.keptTitle')}
					message={t('profile.deletion.keptMessage')}
				/>
				{deletion.error && <InlineError message={getErrorMessage(deletion.error)} />}
			</ConfirmDialog>
		</Section>
	);
}
