import type { Schemas } from '@/api';

import { AREA_LEVELS, type Area, type AreaLevel, type DirectoryFilters } from './filters';

type Facets = Schemas['ListingFacets'];
type Areas = Pick<DirectoryFilters, AreaLevel>;

export interface AreaOption {
  key: string;
  label: string;
  count: number;
  /** The filters that the option sets: its own area and those that contain it. */
  areas: Areas;
}

/** Identifies an area by its whole path, since names such as Santiago and Nord are not unique. */
export function createAreaKey(areas: Areas, level: AreaLevel): string {
  const path = AREA_LEVELS.slice(0, AREA_LEVELS.indexOf(level) + 1);
  return path.map((pathLevel) => areas[pathLevel]?.value).join('/');
}

function findArea(candidates: Area[], value: string): Area | undefined {
  const label = candidates.find((candidate) => candidate.value === value)?.label ?? value;
  return value === '' ? undefined : { value, label };
}

function listAllOptions(
  { countries, regions, cities }: Facets,
  level: AreaLevel,
): Omit<AreaOption, 'key'>[] {
  switch (level) {
    case 'country':
      return countries.map(({ value, label, count }) => ({
        label,
        count,
        areas: { country: { value, label } },
      }));
    case 'region':
      return regions.map(({ value, label, count, country }) => ({
        label,
        count,
        areas: { country: findArea(countries, country), region: { value, label } },
      }));
    case 'city':
      return cities.map(({ value, label, count, country, region }) => ({
        label,
        count,
        areas: {
          country: findArea(countries, country),
          region: findArea(regions, region),
          city: { value, label },
        },
      }));
  }
}

/** The choices of one picker. They are narrowed here too, since offline the facets are not. */
export function listAreaOptions(facets: Facets, level: AreaLevel, selection: Areas): AreaOption[] {
  const selectedParentLevels = AREA_LEVELS.slice(0, AREA_LEVELS.indexOf(level)).filter(
    (parent) => selection[parent],
  );
  return listAllOptions(facets, level)
    .filter(({ areas }) =>
      selectedParentLevels.every((parent) => areas[parent]?.value === selection[parent]?.value),
    )
    .map((option) => ({ ...option, key: createAreaKey(option.areas, level) }));
}
