import { compareText } from '../compareText';
import { toLocalDate, type LocalDate } from '../time/localDate';
import { isExpired, type Vial } from './vial';

/** One compound's stock. Its size does not grow with the number of past vials. */
export interface CompoundVials {
  inStockVials: Vial[];
  /** The most recently used of the empty and discarded vials. */
  lastClosedVial: Vial | undefined;
}

const NO_EXPIRY_DATE = '9999-12-31';

/** Opened vials, the most recently used first; then unopened ones, the earliest expiry first. */
function sortByPriority(vials: readonly Vial[]): Vial[] {
  return [...vials].sort(
    (left, right) =>
      compareText(right.lastUsedAt ?? '', left.lastUsedAt ?? '') ||
      Number(left.firstUsedDate === null) - Number(right.firstUsedDate === null) ||
      compareText(left.expiryDate ?? NO_EXPIRY_DATE, right.expiryDate ?? NO_EXPIRY_DATE) ||
      compareText(left.createdAt, right.createdAt) ||
      compareText(left.id, right.id),
  );
}

/**
 * The most recently used vial or, once that is closed, the next unexpired one that is opened or
 * existed at that time. Reads neither the clock nor the stored states, so all devices agree.
 */
export function findActiveVial({ inStockVials, lastClosedVial }: CompoundVials): Vial | undefined {
  const sortedVials = sortByPriority(inStockVials);
  const [firstVial] = sortedVials;
  if (firstVial?.lastUsedAt && firstVial.lastUsedAt >= (lastClosedVial?.lastUsedAt ?? '')) {
    return firstVial;
  }
  if (!lastClosedVial?.lastUsedAt) return undefined;
  const { lastMovedAt, lastMovedDate } = lastClosedVial;
  return sortedVials.find(
    (vial) =>
      (vial.firstUsedDate !== null || vial.createdAt <= (lastMovedAt ?? '')) &&
      !isExpired(vial, lastMovedDate ?? ''),
  );
}

/** The active vial, then the others in the order in which they would succeed it. */
export function sortByDrawOrder(vials: readonly Vial[]): Vial[] {
  return sortByPriority(vials).sort(
    (left, right) => Number(right.state === 'active') - Number(left.state === 'active'),
  );
}

/** The vials that doses draw from on `date`, in order. Only a vial already in use may be expired. */
export function listDrawQueue(stock: CompoundVials, date: LocalDate): Vial[] {
  const isInUse = ({ state, lastUsedAt }: Vial) =>
    state === 'active' &&
    lastUsedAt !== null &&
    lastUsedAt >= (stock.lastClosedVial?.lastUsedAt ?? '');
  return sortByDrawOrder(stock.inStockVials).filter(
    (vial) => isInUse(vial) || !isExpired(vial, date),
  );
}

export function getAddedDate(vial: Vial): LocalDate {
  return toLocalDate(new Date(vial.createdAt));
}

/**
 * The first date on which a dose draws from `vial` without the user picking it: the date of its
 * opening or, if unopened, the later of its addition and its predecessor's closing. Without a vial,
 * the date on which stock ran out. Never after `today`, which travel can move backwards.
 */
export function getFirstDrawDate(
  { lastClosedVial }: CompoundVials,
  vial: Vial | undefined,
  today: LocalDate,
): LocalDate {
  const closedDate = (lastClosedVial?.lastUsedAt && lastClosedVial.lastMovedDate) || '';
  const addedDate = vial ? getAddedDate(vial) : '';
  const date = vial?.firstUsedDate ?? (addedDate > closedDate ? addedDate : closedDate);
  return date < today ? date : today;
}
