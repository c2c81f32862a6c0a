import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';

import { ContentQuote } from '../ContentQuote';
import { PrivateImages } from '../PrivateImages';

interface SnapshotQuoteProps {
  groupId: string;
  content: Schemas['ContentSnapshot'] | Schemas['SnapshotMessage'];
  caption?: string;
}

export function SnapshotQuote({ groupId, content, caption }: SnapshotQuoteProps): ReactElement {
  const { t } = useTranslation('moderation');
  const images = content.imageIds.map((imageId, index) => {
    const path = `/moderation/reports/${groupId}/images/${imageId}`;
    const label = t('reports.openPhoto', { number: index + 1 });
    return { url: `${path}/full`, thumbnailUrl: `${path}/thumbnail`, label };
  });

  return (
    <ContentQuote {...content} caption={caption}>
      {images.length > 0 && <PrivateImages images={images} />}
    </ContentQuote>
  );
}
