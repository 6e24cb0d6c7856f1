import type { IsoInstant } from '../../time/wallClock';
import type { RejectedRow } from '../importRecord';
import type { ReadResult } from '../readRecords';
import type {
  ImportMappings,
  ImportPlan,
  PlannedEntry,
  ProtocolRow,
  StoredData,
} from './importPlan';
import { planBiometrics } from './planBiometrics';
import { planDoses } from './planDoses';
import { planLabs } from './planLabs';
import { planProtocol } from './planProtocol';
import { resolveCompounds, type CompoundRecord } from './resolveCompounds';
import { resolveSites } from './resolveSites';
import { isUnusualBiometric, isUnusualDose } from './unusualValues';

export const NO_MAPPINGS: ImportMappings = { compoundIds: new Map(), siteNames: new Map() };

const isImportable = ({ status }: PlannedEntry) => status === 'new' || status === 'probable';

/** Decides what importing the file would add. It writes nothing. */
export function planImport(
  { records, rejectedRows: unreadableRows, ambiguities }: ReadResult,
  stored: StoredData,
  mappings: ImportMappings,
  now: IsoInstant,
): ImportPlan {
  const rejectedRows: RejectedRow[] = [...unreadableRows];
  const compoundRecords = records.filter((record) => 'compound' in record);
  const { resolveCompound, newCompounds, unknownCompounds } = resolveCompounds(
    compoundRecords,
    stored.compounds,
    mappings.compoundIds,
    now,
  );

  function acceptUnit(record: CompoundRecord): boolean {
    const { name, unit } = resolveCompound(record).compound;
    if (record.unit === unit) return true;
    const reason = `${name} is measured in ${unit}, and this row is in ${record.unit}. Units are never converted.`;
    rejectedRows.push({ lineNumber: record.lineNumber, reason });
    return false;
  }

  function acceptVersion({ record, row, status }: PlannedEntry<ProtocolRow>): boolean {
    const compound = stored.compounds.find(({ id }) => id === row.compoundId);
    if (status !== 'new' || !compound?.isArchived) return true;
    const reason = `${compound.name} is archived. Restore it from Compounds to import its schedule.`;
    rejectedRows.push({ lineNumber: record.lineNumber, reason });
    return false;
  }

  const nowDate = new Date(now);
  function isUnusual({ record, status }: PlannedEntry): boolean {
    if (status !== 'new') return false;
    if (record.kind === 'biometric') return isUnusualBiometric(record, nowDate);
    return (
      record.kind === 'dose' && isUnusualDose(record, resolveCompound(record).compound, nowDate)
    );
  }

  const acceptedRecords = compoundRecords.filter(acceptUnit);
  const protocolRecords = acceptedRecords.filter((record) => record.kind === 'protocol');
  const doseRecords = acceptedRecords.filter((record) => record.kind === 'dose');
  const biometricRecords = records.filter((record) => record.kind === 'biometric');
  const labRecords = records.filter((record) => record.kind === 'lab');
  const sites = resolveSites(doseRecords, stored.siteNames, mappings.siteNames);
  const protocol = planProtocol(protocolRecords, stored, resolveCompound, now).filter(
    acceptVersion,
  );
  const doses = planDoses(doseRecords, stored, resolveCompound, sites.resolveSite);
  const biometrics = planBiometrics(biometricRecords, stored);

  // A name that only duplicates use creates nothing, so it is listed only while it is mapped.
  const importableDoses = doses.filter(isImportable);
  const usedSiteNames = new Set(importableDoses.map(({ row }) => row.site));
  const usedCompoundIds = new Set(
    [...protocol.filter(isImportable), ...importableDoses].map(({ row }) => row.compoundId),
  );
  const usedCompounds = newCompounds.filter(({ id }) => usedCompoundIds.has(id));
  const usedCompoundNames = new Set(usedCompounds.map(({ name }) => name));
  return {
    protocol,
    doses,
    biometrics,
    labs: planLabs(labRecords, stored),
    unusualEntries: [...doses, ...biometrics].filter(isUnusual),
    newCompounds: usedCompounds,
    unknownCompounds: unknownCompounds.filter(
      ({ name, nameKey }) => usedCompoundNames.has(name) || mappings.compoundIds.has(nameKey),
    ),
    unknownSites: sites.unknownSites.filter(
      ({ name, nameKey }) => usedSiteNames.has(name) || mappings.siteNames.has(nameKey),
    ),
    rejectedRows: rejectedRows.sort((left, right) => left.lineNumber - right.lineNumber),
    ambiguities,
  };
}
