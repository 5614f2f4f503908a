import type { BadgeSpec } from '@/components/data/ListCard';
import type { Quote, QuoteStatus } from '@/models/quote';

const STATUS_BADGES: Record<QuoteStatus, BadgeSpec> = {
  open: { label: 'Open', tint: 'warning' },
  accepted: { label: 'Accepted', tint: 'success' },
  rejected: { label: 'Rejected', tint: 'danger' },
};

/** "Open" beside "Closed" would read as a contradiction, so a quote closed without an answer shows only the latter. */
export function quoteBadges({ status, closed }: Pick<Quote, 'status' | 'closed'>, sharesNumber: boolean): BadgeSpec[] {
  const badges = closed && status === 'open' ? [] : [STATUS_BADGES[status]];
  if (closed) badges.push({ label: 'Closed', tint: 'info' });
  if (sharesNumber) badges.push({ label: 'Duplicate number', tint: 'danger' });
  return badges;
}
