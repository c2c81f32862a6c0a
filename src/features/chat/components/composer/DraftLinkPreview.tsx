import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinkHost } from '@/lib/links';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { createLinkPreviewQuery } from '../../api/linkPreviews';
import { getPreviewUrl } from '../../lib/submitDraft';
import { updateComposerDraft, type ComposerDraft } from '../../store/composerDrafts';
import { DraftAttachment } from './DraftAttachment';

const TYPING_PAUSE_MS = 800;

interface DraftLinkPreviewProps {
  conversationId: string;
  draft: ComposerDraft;
}

export function DraftLinkPreview({
  conversationId,
  draft,
}: DraftLinkPreviewProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const typedUrl = draft.editedMessage ? '' : (getPreviewUrl(draft) ?? '');
  const url = useDebouncedValue(typedUrl, TYPING_PAUSE_MS);
  const { data } = useQuery({ ...createLinkPreviewQuery(url), enabled: url !== '' });
  if (!data?.preview || url !== typedUrl) return null;

  return (
    <DraftAttachment
      icon="link"
      title={data.preview.title}
      subtitle={getLinkHost(url)}
      removeLabel={t('composer.removePreview')}
      onRemove={() => updateComposerDraft(conversationId, { dismissedLink: url })}
    />
  );
}
