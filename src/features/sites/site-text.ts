/** Returns "Last used 10 days ago". `dayCount` is undefined for a site that was never used. */
export function formatLastUse(dayCount: number | undefined): string {
  if (dayCount === undefined) {
    return 'Not used yet';
  }
  if (dayCount > 1) {
    return `Last used ${dayCount} days ago`;
  }
  return dayCount === 1 ? 'Last used yesterday' : 'Last used today';
}
