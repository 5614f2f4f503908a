import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StepsDone } from '@/hooks/dashboard/firstSteps';
import { MenuRow } from '../buttons/MenuRow';
import { Section } from '../layout/Section';

interface FirstStepsProps {
  done: StepsDone;
  currency: string;
}

/** The way to a first quote. Each step is optional, since a quote can make its own products and materials. */
export function FirstSteps({ done, currency }: FirstStepsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="First steps">
      <MenuRow
        icon="looks-one"
        done={done.defaults}
        title="Set your currency and VAT"
        summary={`Prices are in ${currency}`}
        onPress={() => navigation.navigate('DefaultsEditor')}
      />
      <MenuRow
        icon="looks-two"
        done={done.material}
        title="Add a material"
        summary="What one package cost you"
        onPress={() => navigation.navigate('MaterialEditor')}
      />
      <MenuRow
        icon="looks-3"
        done={done.product}
        title="Build a product"
        summary="Its recipe gives its price"
        onPress={() => navigation.navigate('ProductEditor')}
      />
    </Section>
  );
}
