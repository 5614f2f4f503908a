import type { ExactText } from '@/pricing/exactText';
import type { Stamps } from './record';

/** The top of a quote's PDF. */
export interface BusinessHeader {
  /** Empty until the owner gives one. */
  name: string;
  /** A media id. */
  logoPath: string | null;
  phone: string | null;
  email: string | null;
  address: string | null;
  taxId: string | null;
}

export interface ProfileInput extends BusinessHeader {
  /** An ISO 4217 code. */
  currency: string;
  defaultVatRate: ExactText;
  defaultMarginPct: ExactText;
  defaultOverheadPct: ExactText;
}

/** One for each owner: its id is the owner's id. */
export interface BusinessProfile extends Stamps, ProfileInput {}

/** The same on every device, whatever its region, so that devices with no saved profile price alike. */
export const DEFAULT_PROFILE: ProfileInput = {
  name: '',
  logoPath: null,
  phone: null,
  email: null,
  address: null,
  taxId: null,
  currency: 'USD',
  defaultVatRate: '0',
  defaultMarginPct: '0',
  defaultOverheadPct: '0',
};

export function headerOf({ name, logoPath, phone, email, address, taxId }: BusinessHeader): BusinessHeader {
  return { name, logoPath, phone, email, address, taxId };
}
