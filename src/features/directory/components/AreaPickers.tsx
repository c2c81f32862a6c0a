import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage, getLoadError } from '@/api';
import { Banner, Field, Select, Skeleton, SkeletonGroup } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

import { createAreaKey, listAreaOptions } from '../areaOptions';
import { AREA_LEVELS, type AreaLevel, type DirectoryFilters } from '../filters';
import type { FacetsQuery } from '../hooks/useFacets';

interface AreaPickersProps {
  facetsQuery: FacetsQuery;
  filters: DirectoryFilters;
  onChange: (filters: DirectoryFilters) => void;
}

export function AreaPickers(props: AreaPickersProps): ReactElement {
  const { t } = useTranslation(['common', 'directory']);
  const loadError = getLoadError(props.facetsQuery);

  if (!props.facetsQuery.data && !loadError) {
    return (
      <SkeletonGroup style={styles.skeletons}>
        {AREA_LEVELS.map((level) => (
          <Field key={level} label={t(`directory:filters.${level}`)}>
            <Skeleton height={sizes.control} radius={radii.control} />
          </Field>
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <>
      {loadError && (
        <Banner
          tone="error"
          message={getErrorMessage(loadError)}
          action={{ label: t('actions.retry'), onPress: props.facetsQuery.refetch }}
        />
      )}
      {AREA_LEVELS.map((level) => (
        <AreaPicker key={level} level={level} {...props} />
      ))}
    </>
  );
}

function AreaPicker({
  level,
  facetsQuery: { data: facets },
  filters,
  onChange,
}: AreaPickersProps & { level: AreaLevel }): ReactElement {
  const { t } = useTranslation('directory');
  const { formatNumber } = useFormatters();
  const options = facets ? listAreaOptions(facets, level, filters) : [];
  const selectedArea = filters[level];
  const selectedKey = createAreaKey(filters, level);
  // The facets omit the selected area when the chosen categories have no listing in it.
  if (selectedArea && !options.some(({ key }) => key === selectedKey)) {
    options.unshift({ key: selectedKey, label: selectedArea.label, count: 0, areas: filters });
  }

  function selectArea(optionKey: string | null): void {
    const parentLevels = AREA_LEVELS.slice(0, AREA_LEVELS.indexOf(level));
    const parentAreas = Object.fromEntries(parentLevels.map((parent) => [parent, filters[parent]]));
    const areas = options.find(({ key }) => key === optionKey)?.areas ?? parentAreas;
    onChange({ categories: filters.categories, ...areas });
  }

  return (
    <Select
      label={t(`filters.${level}`)}
      placeholder={t(`filters.all.${level}`)}
      options={options.map(({ key, label, count }) => ({
        value: key,
        label: count > 0 ? `${label} (${formatNumber(count)})` : label,
      }))}
      value={selectedArea ? selectedKey : null}
      onChange={selectArea}
      disabled={options.length === 0}
    />
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.lg } });
