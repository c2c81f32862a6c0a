import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '@/api';
import { Button, requestConfirmation, showToast } from '@/components/ui';

import { moderationKeys } from '../../api/moderationKeys';
import { deleteProofPdf, openProofPdf } from '../../api/proofPdf';
import { useQueueQuery } from '../../hooks/queries';
import { useDecision } from '../../hooks/useDecision';
import { ContentQuote } from '../ContentQuote';
import { PrivateImages } from '../PrivateImages';
import { QueueList, type SectionProps } from '../QueueList';
import { ApprovalControls } from './ApprovalControls';
import { SubmissionCard } from './SubmissionCard';

interface RequestProps {
  request: Schemas['PendingVerification'];
}

export function VerificationList({ nextAction }: SectionProps): ReactElement {
  const list = useQueueQuery(moderationKeys.verificationRequests, (options) =>
    api.get('/moderation/verification-requests', options),
  );
  return (
    <QueueList
      section="verificationRequests"
      list={list}
      nextAction={nextAction}
      renderCard={(request) => <VerificationCard request={request} />}
    />
  );
}

function VerificationCard({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('moderation');
  const path = { id: request.id };
  const item = {
    listKey: moderationKeys.verificationRequests,
    itemId: request.id,
    onRemoved: deleteProofPdf,
  };

  const approval = useDecision({
    ...item,
    sendRequest: () => api.post('/moderation/verification-requests/{id}/approve', { path }),
    successMessage: t('outcomes.approve_verification'),
  });
  const rejection = useDecision({
    ...item,
    sendRequest: (reason: string) =>
      api.post('/moderation/verification-requests/{id}/reject', { path, body: { reason } }),
    successMessage: t('outcomes.reject_verification'),
  });

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('verification.confirmTitle', { name: request.listing.name }),
      message: t('verification.confirmMessage'),
      confirmLabel: t('actions.approve'),
    });
    if (isConfirmed) approval.submit();
  }

  return (
    <SubmissionCard listing={request.listing} submittedAt={request.createdAt}>
      {request.note ? <ContentQuote text={request.note} /> : null}
      <ProofDocument request={request} />
      <ApprovalControls
        subject="verification"
        approval={{ ...approval, submit: confirmApproval }}
        rejection={rejection}
      />
    </SubmissionCard>
  );
}

function ProofDocument({ request: { docUrl, docContentType } }: RequestProps): ReactElement {
  const { t } = useTranslation('moderation');
  const download = useMutation({
    mutationFn: () => openProofPdf(docUrl),
    onError: () => showToast({ tone: 'error', message: t('verification.pdfFailed') }),
  });

  if (docContentType !== 'application/pdf') {
    const image = { url: docUrl, thumbnailUrl: docUrl, label: t('verification.openImage') };
    return <PrivateImages layout="wide" images={[image]} />;
  }
  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t('verification.openPdf')}
      loading={download.isPending}
      onPress={download.mutate}
    />
  );
}
