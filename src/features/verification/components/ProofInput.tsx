import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ImageViewer, ListRow, RowGroup } from '@/components/ui';
import { UploadProgress, type LocalFile } from '@/features/uploads';
import { radii } from '@/theme';

import { PDF_MIME_TYPE, pickProofDocument, pickProofPhoto } from '../pickProof';

const PREVIEW_SIZE = 52;

interface ProofInputProps {
  value: LocalFile | null;
  onChange: (proof: LocalFile | null) => void;
  /** Present while the proof is being sent. */
  uploadProgress?: number;
}

export function ProofInput({ value, onChange, uploadProgress }: ProofInputProps): ReactElement {
  const { t } = useTranslation(['verification', 'uploads']);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  async function chooseProof(pickProof: () => Promise<LocalFile | undefined>): Promise<void> {
    const proof = await pickProof();
    if (proof) onChange(proof);
  }

  if (!value) {
    return (
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title={t('proof.addPhoto')}
          subtitle={t('proof.addPhotoHint')}
          onPress={() => chooseProof(pickProofPhoto)}
        />
        <ListRow
          icon="document-attach-outline"
          title={t('proof.addFile')}
          subtitle={t('proof.addFileHint')}
          onPress={() => chooseProof(pickProofDocument)}
        />
      </RowGroup>
    );
  }

  const isPdf = value.mimeType === PDF_MIME_TYPE;
  const name = isPdf ? value.name : t('proof.photo');
  return (
    <>
      <RowGroup>
        <ListRow
          title={name}
          icon={isPdf ? 'document-text-outline' : undefined}
          leading={
            !isPdf && (
              <Image source={value.uri} alt="" cachePolicy="memory" style={styles.preview} />
            )
          }
          onPress={isPdf ? undefined : () => setViewerIndex(0)}
          trailing={
            <IconButton
              variant="plain"
              color="foregroundSecondary"
              icon="close"
              label={t('uploads:removeFile', { name })}
              disabled={uploadProgress !== undefined}
              onPress={() => onChange(null)}
            />
          }
        >
          {uploadProgress !== undefined && (
            <UploadProgress label={name} progress={uploadProgress} />
          )}
        </ListRow>
      </RowGroup>
      <ImageViewer
        cachePolicy="memory"
        sources={[{ uri: value.uri }]}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radii.control },
});
