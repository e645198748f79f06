import { MAX_NAME_LENGTH, splitWords } from '@plateline/domain';
import { compact, isSubset, upperFirst } from 'es-toolkit';

// NFS is "not further specified" and NS is "not specified".
const UNSPECIFIED_PATTERN = /,? \(?(NFS|NS as to [^,]*(, \w+,? or \w+)?)\)?/g;
const BOILERPLATE_PATTERN =
  / ?\((includes|may )[^)]*\)+|, (broilers? or fryers|all (commercial )?(varieties|grades|classes|types|areas)|mixed species|year round average|(composite of|trimmed to|excluding) [^,]*|not fortified|with(out)? added vitamin [^,]*)/gi;
// A group name that precedes a name complete in itself, as in "Crustaceans, shrimp", but not "Fish, smoked".
const GROUP_PREFIX_PATTERN =
  /^(alcoholic beverages?|beverages|cereals|crustaceans|fish|game meat|leavening agents|mollusks|nuts|seeds|snacks|spices), (?!(raw|\w+ed|stick|white|mixed)(,|$))/i;
const COMPANY_SUFFIX_PATTERN = /[ -]\(?\d{8,}\)?$|,? (inc|llc|ltd|corp|corporation)\.?$/gi;

export function isUnspecified(description) {
  return description.match(UNSPECIFIED_PATTERN) !== null;
}

/** `description` without the USDA remarks that do not tell one food from another. */
export function removeBoilerplate(description) {
  return description.replace(UNSPECIFIED_PATTERN, '').replace(BOILERPLATE_PATTERN, '');
}

function truncateName(text) {
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH);
}

/** Converts text in capitals to title case. Mixed case is the maker's own and stays. */
function formatCase(text) {
  if (text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/[\p{L}\d'’]+/gu, (word) => (/^(and|in|of|or|with|oz)$/.test(word) ? word : upperFirst(word)))
    .replace(/\bBbq\b/g, 'BBQ');
}

export function formatGenericName(description) {
  return upperFirst(truncateName(removeBoilerplate(description).replace(GROUP_PREFIX_PATTERN, '') || description));
}

export function formatBrand(brandText) {
  if (/^(not a branded item|n\/a)$/i.test(brandText)) return null;
  return truncateName(formatCase(brandText.replace(COMPANY_SUFFIX_PATTERN, ''))) || null;
}

/** Drops each comma-separated segment that only repeats `brand` or earlier segments, as most flavours do. */
export function formatBrandedName(description, brand) {
  const segments = compact(description.split(/,(?!\d)/).map((segment) => segment.trim()));
  const newSegments = segments.filter(
    (segment, index) => !isSubset(splitWords([brand, ...segments.slice(0, index)].join(' ')), splitWords(segment)),
  );
  return upperFirst(truncateName(formatCase(newSegments.join(', ') || description)));
}
