import { SOURCED_VALUES, type Source, type SourcedValue, type Species } from '@/types/species';

export interface Evidence {
  value: SourcedValue;
  basis: 'published' | 'model-estimated';
  /** Where a published value stands, or what an estimate leans on, which may be nothing. */
  sources: readonly Source[];
}

/** Where each of a species' values comes from, leaving out those that it does not have. */
export function evidenceFor(species: Species): Evidence[] {
  const has = (value: SourcedValue) => (value === 'cupsCm' ? species.cupsCm : species.model);
  return SOURCED_VALUES.filter(has).map((value) => {
    const source = species.published[value];
    return source
      ? { value, basis: 'published', sources: [source] }
      : { value, basis: 'model-estimated', sources: species.informedBy[value] ?? [] };
  });
}
