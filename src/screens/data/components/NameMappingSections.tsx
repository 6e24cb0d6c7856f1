import { Button } from '@/components/Button';
import { ListRow } from '@/components/list/ListRow';
import { usePickers } from '@/components/overlays/usePickers';
import type {
  ImportMappings,
  ImportPlan,
  UnknownCompound,
  UnknownSite,
} from '@/domain/import/plan/importPlan';
import { formatCount } from '@/lib/formatText';
import { useListCompoundsQuery } from '@/store/compound.api';
import { useGetSitesQuery } from '@/store/site.api';

import { PagedSection } from './PagedSection';

interface MappingProps {
  plan: ImportPlan;
  mappings: ImportMappings;
  onChange: (mappings: ImportMappings) => void;
}

/** A null `target` removes the mapping. */
function setMapping(mapping: ReadonlyMap<string, string>, nameKey: string, target: string | null) {
  const changedMapping = new Map(mapping);
  if (target === null) changedMapping.delete(nameKey);
  else changedMapping.set(nameKey, target);
  return changedMapping;
}

export function CompoundMappingSection({ plan, mappings, onChange }: MappingProps) {
  const { pickOption } = usePickers();
  const { data: compounds = [] } = useListCompoundsQuery();
  const listTargets = (unknown: UnknownCompound) =>
    compounds.filter(({ unit }) => unit === unknown.unit);

  async function chooseTarget(unknown: UnknownCompound) {
    const compoundId = await pickOption<string | null>({
      title: unknown.name,
      value: mappings.compoundIds.get(unknown.nameKey) ?? null,
      options: [
        { value: null, label: 'Create a new compound' },
        ...listTargets(unknown).map(({ id, name }) => ({ value: id, label: `Add to ${name}` })),
      ],
    });
    if (compoundId === undefined) return;
    const compoundIds = setMapping(mappings.compoundIds, unknown.nameKey, compoundId);
    onChange({ ...mappings, compoundIds });
  }

  const canMap = plan.unknownCompounds.some((unknown) => listTargets(unknown).length > 0);
  return (
    <PagedSection
      title="New compounds"
      footer={canMap ? 'Tap one that you already have under another name.' : undefined}
      items={plan.unknownCompounds}
      initialCount={8}
      renderItem={(unknown) => {
        const target = compounds.find(({ id }) => id === mappings.compoundIds.get(unknown.nameKey));
        return (
          <ListRow
            key={unknown.nameKey}
            title={unknown.name}
            description={target ? `Added to ${target.name}` : `Will be created, in ${unknown.unit}`}
            descriptionTone={target && 'accent'}
            onPress={listTargets(unknown).length > 0 ? () => chooseTarget(unknown) : undefined}
          />
        );
      }}
    />
  );
}

export function SiteMappingSection({ plan, mappings, onChange }: MappingProps) {
  const { pickOption } = usePickers();
  const sites = useGetSitesQuery().data?.sites ?? [];
  const suggestions = plan.unknownSites.flatMap(({ nameKey, suggestedName }) =>
    suggestedName && !mappings.siteNames.has(nameKey) ? [[nameKey, suggestedName] as const] : [],
  );

  async function chooseTarget({ name, nameKey }: UnknownSite) {
    const siteName = await pickOption<string | null>({
      title: name,
      value: mappings.siteNames.get(nameKey) ?? null,
      options: [
        { value: null, label: 'Create a new site' },
        ...sites.map((site) => ({ value: site.name, label: site.name })),
      ],
    });
    if (siteName === undefined) return;
    onChange({ ...mappings, siteNames: setMapping(mappings.siteNames, nameKey, siteName) });
  }

  return (
    <>
      <PagedSection
        title="New injection sites"
        footer="Tap one to use a site on the body map instead."
        items={plan.unknownSites}
        initialCount={8}
        renderItem={(unknown) => {
          const targetName = mappings.siteNames.get(unknown.nameKey);
          return (
            <ListRow
              key={unknown.nameKey}
              title={unknown.name}
              description={targetName ? `Saved as ${targetName}` : 'Will be created'}
              descriptionTone={targetName ? 'accent' : undefined}
              onPress={() => chooseTarget(unknown)}
            />
          );
        }}
      />
      {suggestions.length > 0 && (
        <Button
          variant="secondary"
          label={`Match ${formatCount(suggestions.length, 'site')} to the body map`}
          onPress={() =>
            onChange({ ...mappings, siteNames: new Map([...mappings.siteNames, ...suggestions]) })
          }
        />
      )}
    </>
  );
}
