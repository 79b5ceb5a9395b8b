import {
  groupByName,
  isInJurisdiction,
  JURISDICTION_LEVELS,
  LEVEL_LABELS,
} from '@tracking/domain/jurisdictions';
import type { JurisdictionFilter } from '@tracking/domain/schemas/jurisdiction';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';

interface JurisdictionFiltersProps {
  filter: JurisdictionFilter;
  onChange: (changes: JurisdictionFilter) => void;
}

/** State, county and city. Each offers only the places that the other two leave. */
export function JurisdictionFilters({ filter, onChange }: JurisdictionFiltersProps): ReactNode {
  const places = useApiQuery('/use-tax-rates/jurisdictions').data?.items ?? [];

  return JURISDICTION_LEVELS.map((level) => {
    if (filter[level] === undefined && places.every((place) => place[level] === null)) return null;

    const others = { ...filter, [level]: undefined };
    const offered = places.filter((place) => isInJurisdiction(place, others));
    const names = groupByName(offered, level).map(([name]) => name ?? '');
    // The chosen spelling may not be the one that is offered, and must still be shown.
    const choices = [...new Set([...names, filter[level] ?? []].flat())];
    return (
      <ChoiceFilter
        key={level}
        label={LEVEL_LABELS[level]}
        choices={choices.map((value) => ({ value, label: value || `No ${level}` }))}
        value={filter[level]}
        onChange={(value) => onChange({ [level]: value })}
      />
    );
  });
}
