import type { BusinessHeader, ProfileInput } from '@/models/profile';
import { RULES } from '@/models/rules';
import {
  blankIfZero,
  fieldText,
  orZero,
  readOptionalText,
  readPercent,
  readText,
  ruled,
  type Reading,
} from '@/utils/readings';

type ProfileField = keyof ProfileInput;

/** Some of the profile's fields as they are typed, and what that text means. */
export interface ProfilePart<Draft> {
  draftOf: (profile: ProfileInput) => Draft;
  read: (draft: Draft) => { [Field in keyof Draft & ProfileField]: Reading<ProfileInput[Field]> };
}

export type HeaderDraft = Record<Exclude<keyof BusinessHeader, 'logoPath'>, string> & Pick<BusinessHeader, 'logoPath'>;

export const HEADER_PART: ProfilePart<HeaderDraft> = {
  draftOf: ({ name, logoPath, phone, email, address, taxId }) => ({
    name,
    logoPath,
    phone: phone ?? '',
    email: email ?? '',
    address: address ?? '',
    taxId: taxId ?? '',
  }),
  read: (draft) => ({
    name: readText(draft.name),
    logoPath: ruled(draft.logoPath),
    phone: readOptionalText(draft.phone),
    email: readOptionalText(draft.email),
    address: readOptionalText(draft.address),
    taxId: readOptionalText(draft.taxId),
  }),
};

export type DefaultsDraft = Record<Exclude<ProfileField, keyof BusinessHeader>, string>;

export const DEFAULTS_PART: ProfilePart<DefaultsDraft> = {
  draftOf: (profile) => ({
    currency: profile.currency,
    defaultVatRate: blankIfZero(fieldText(profile.defaultVatRate)),
    defaultMarginPct: blankIfZero(fieldText(profile.defaultMarginPct)),
    defaultOverheadPct: blankIfZero(fieldText(profile.defaultOverheadPct)),
  }),
  read: (draft) => ({
    currency: ruled(draft.currency),
    defaultVatRate: readPercent(orZero(draft.defaultVatRate), RULES.vatRate),
    defaultMarginPct: readPercent(orZero(draft.defaultMarginPct), RULES.markupPct),
    defaultOverheadPct: readPercent(orZero(draft.defaultOverheadPct), RULES.markupPct),
  }),
};
