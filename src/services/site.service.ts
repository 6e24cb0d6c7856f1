import { selectLastUseBySite, selectSiteRecords } from '@/db/queries/site.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { sites } from '@/db/schema/sites';
import { getCompoundNameKey as getNameKey } from '@/domain/compound/compoundRules';
import { parseInput } from '@/domain/parseInput';
import {
  BODY_SITE_NAMES,
  buildSiteRotation,
  DEFAULT_ROTATION,
  type Site,
  type SiteRotation,
} from '@/domain/site/site';
import { nameSchema } from '@/domain/textFields';

import type { ServiceContext } from './context';

type SiteSetting = Pick<Site, 'name' | 'isInRotation'>;

function getSitesByKey({ db }: ServiceContext) {
  const sitesByKey = new Map<string, Omit<Site, 'lastUsedAt'>>(
    BODY_SITE_NAMES.map((name) => [
      getNameKey(name),
      { name, isCustom: false, isInRotation: DEFAULT_ROTATION.includes(name) },
    ]),
  );
  for (const { name, isInRotation } of selectSiteRecords(db)) {
    const key = getNameKey(name);
    sitesByKey.set(key, { name, isCustom: true, ...sitesByKey.get(key), isInRotation });
  }
  return sitesByKey;
}

function listRecordIds({ db }: ServiceContext, name: string): string[] {
  return selectSiteRecords(db)
    .filter((record) => getNameKey(record.name) === getNameKey(name))
    .map(({ id }) => id);
}

/** The body map's sites, then the user's own by name. */
export function listSites(context: ServiceContext): Site[] {
  const allSites = [...getSitesByKey(context).values()];
  const lastUseBySite = selectLastUseBySite(
    context.db,
    allSites.map(({ name }) => name),
  );
  return [
    ...allSites.filter(({ isCustom }) => !isCustom),
    ...allSites.filter(({ isCustom }) => isCustom).sort((a, b) => a.name.localeCompare(b.name)),
  ].map((site) => ({ ...site, lastUsedAt: lastUseBySite.get(site.name) ?? null }));
}

export function getSiteRotation(
  context: ServiceContext,
  route: string | null | void,
): SiteRotation {
  return buildSiteRotation(listSites(context), route ?? null);
}

/** Returns the name to store in logs. A site that exists, in any letter case, is left unchanged. */
export function createSite(context: ServiceContext, setting: SiteSetting): string {
  const name = parseInput(nameSchema, setting.name);
  const existingSite = getSitesByKey(context).get(getNameKey(name));
  if (existingSite) return existingSite.name;
  insertRecord(context, sites, {
    id: context.createId(),
    name,
    isInRotation: setting.isInRotation,
  });
  return name;
}

/** Creates the site when it does not exist. */
export function saveSite(context: ServiceContext, { name, isInRotation }: SiteSetting): string {
  return runInTransaction(context.db, () => {
    const siteName = createSite(context, { name, isInRotation });
    const id = listRecordIds(context, siteName).at(-1);
    if (id) updateRecord(context, sites, id, { isInRotation });
    else insertRecord(context, sites, { id: context.createId(), name: siteName, isInRotation });
    return siteName;
  });
}

/** Logs keep the site's name. */
export function deleteSite(context: ServiceContext, name: string): void {
  runInTransaction(context.db, () => {
    for (const id of listRecordIds(context, name)) deleteRecord(context, sites, id);
  });
}
