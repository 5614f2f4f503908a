import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/buttons/MenuRow';
import { Loaded } from '@/components/layout/Loaded';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { Section } from '@/components/layout/Section';
import { SyncSection } from '@/components/sync/SyncSection';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import type { ProfileInput } from '@/models/profile';
import { readProfile } from '@/services/entities/profileQueries';
import { size } from '@/styles/tokens';
import { rate } from '@/utils/display';

function defaultsText({ currency, defaultVatRate, defaultMarginPct, defaultOverheadPct }: ProfileInput): string {
  const rates = { VAT: defaultVatRate, margin: defaultMarginPct, overhead: defaultOverheadPct };
  return [currency, ...Object.entries(rates).map(([name, pct]) => `${name}\u00a0${rate(pct)}`)].join(', ');
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useLiveQuery(readProfile);
  return (
    <ScrollPage>
      <Loaded query={query}>
        {(profile) => (
          <Section title="Your business">
            <MenuRow
              icon="storefront"
              picture={profile.logoPath ? <Thumbnail whole mediaId={profile.logoPath} size={size.tap} /> : null}
              title="Business profile"
              summary={profile.name || 'Add the name, logo and contact details for your quotes'}
              onPress={() => navigation.navigate('ProfileEditor')}
            />
            <MenuRow
              icon="tune"
              title="Defaults"
              summary={defaultsText(profile)}
              onPress={() => navigation.navigate('DefaultsEditor')}
            />
          </Section>
        )}
      </Loaded>
      <SyncSection />
    </ScrollPage>
  );
}
