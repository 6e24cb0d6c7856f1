import Merge from 'lucide-react-native/icons/merge';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { createResolver } from '@/components/form/createResolver';
import { FormTextField } from '@/components/form/FormTextField';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetHost';
import { usePickers } from '@/components/overlays/usePickers';
import { markerNameFormSchema } from '@/domain/labs/labReportRules';
import { getMarkerKey } from '@/domain/labs/markerNames';
import { formatLabResult } from '@/lib/formatLab';
import type { MarkerDetail } from '@/services/labMarkers.service';
import { getErrorMessage } from '@/store/errors';
import {
  useListLatestMarkersQuery,
  useRenameMarkerMutation,
  useResetMarkerNameMutation,
} from '@/store/labs.api';

export function MarkerNameSheet({
  qualifiedName,
  marker,
}: {
  qualifiedName: string;
  marker: MarkerDetail;
}) {
  const { close } = useSheet();
  const { confirm } = useDialogs();
  const { pickOption } = usePickers();
  const [renameMarker] = useRenameMarkerMutation();
  const [resetMarkerName] = useResetMarkerNameMutation();
  const otherMarkers = (useListLatestMarkersQuery().data ?? [])
    .filter(({ key }) => key !== marker.key)
    .sort((left, right) => left.key.localeCompare(right.key));
  // A name can occur once for each kind of result; a merged occurrence is the one to restore.
  const printedNames = new Map(
    [...marker.printedNames]
      .sort((left, right) => Number(left.hasAlias) - Number(right.hasAlias))
      .map((entry) => [entry.name, entry]),
  );
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createResolver(markerNameFormSchema),
    defaultValues: { displayName: marker.displayName },
  });

  function finishWrite({ error }: { error?: unknown }) {
    if (error) setError('displayName', { message: getErrorMessage(error) });
    else close();
  }

  async function saveName(name: string) {
    if (name === marker.displayName) return close();
    const target = otherMarkers.find(({ key }) => key === getMarkerKey(name));
    const isConfirmed =
      !target ||
      (await confirm({
        title: `Merge into ${target.displayName}?`,
        message: `The results of ${marker.displayName} will appear under ${target.displayName}. Your reports stay as printed, and you can separate the two again.`,
        confirmLabel: 'Merge',
      }));
    if (isConfirmed)
      finishWrite(await renameMarker({ qualifiedName, displayName: target?.displayName ?? name }));
  }

  async function chooseMergeTarget() {
    const name = await pickOption({
      title: 'Merge into',
      options: otherMarkers.map(({ displayName, latestResult }) => ({
        value: displayName,
        label: displayName,
        description: formatLabResult(latestResult),
      })),
    });
    if (name) await saveName(name);
  }

  return (
    <Sheet
      title="Rename or merge"
      isDirty={formState.isDirty}
      footer={
        <Button
          label="Save name"
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(({ displayName }) => saveName(displayName))}
        />
      }
    >
      <FormTextField control={control} name="displayName" label="Name" autoCorrect={false} />
      {otherMarkers.length > 0 && (
        <ListSection>
          <ListRow
            icon={Merge}
            title="Merge into another marker"
            description="When labs name one test differently"
            onPress={chooseMergeTarget}
          />
        </ListSection>
      )}
      <ListSection title="Printed on your reports as">
        {[...printedNames.values()].map(({ name, qualifiedName: aliasName, hasAlias }) => (
          <ListRow
            key={name}
            title={name}
            control={
              hasAlias && (
                <Button
                  label="Restore"
                  accessibilityLabel={`Restore ${name}`}
                  variant="secondary"
                  size="small"
                  onPress={async () => finishWrite(await resetMarkerName(aliasName))}
                />
              )
            }
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
