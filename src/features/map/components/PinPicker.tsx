import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Overlay, RowGroup } from '@/components/ui';
import type { Coordinates } from '@/lib/coordinates';

import { MapThumbnail } from './MapThumbnail';
import { EDITABLE_PIN, PinEditor } from './PinEditor';

interface PinPickerProps {
  coordinates: Coordinates;
  onChange: (coordinates: Coordinates) => void;
}

/** Shows the pin in a form. Moving it takes the whole screen, where no scroll view competes. */
export function PinPicker({ coordinates, onChange }: PinPickerProps): ReactElement {
  const { t } = useTranslation('map');
  const [isEditing, setIsEditing] = useState(false);

  function closeEditor(): void {
    setIsEditing(false);
  }

  return (
    <>
      <RowGroup>
        <MapThumbnail coordinates={coordinates} {...EDITABLE_PIN} />
        <ListRow icon="move" title={t('picker.title')} onPress={() => setIsEditing(true)} />
      </RowGroup>
      {isEditing && (
        <Overlay label={t('picker.title')} onRequestClose={closeEditor}>
          <PinEditor initialCoordinates={coordinates} onConfirm={onChange} onClose={closeEditor} />
        </Overlay>
      )}
    </>
  );
}
