import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/buttons/Button';
import { FirstSteps } from '@/components/dashboard/FirstSteps';
import { MonthPicker } from '@/components/dashboard/MonthPicker';
import { MonthSummary } from '@/components/dashboard/MonthSummary';
import { TopItemsChart } from '@/components/dashboard/TopItemsChart';
import { Loaded } from '@/components/layout/Loaded';
import { ScrollPage } from '@/components/layout/ScrollPage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDashboard } from '@/hooks/dashboard/useDashboard';

export function DashboardScreen(): ReactElement {
  const navigation = useNavigation();
  const { month, setMonth, query } = useDashboard();
  return (
    <ScrollPage>
      <MonthPicker month={month} onChange={setMonth} />
      <Loaded query={query}>
        {({ figures, currency, stepsDone }) =>
          figures.issued === 0 ? (
            <>
              {stepsDone ? <FirstSteps done={stepsDone} currency={currency} /> : null}
              <EmptyState
                icon="bar-chart"
                title="No quotes this month"
                hint="Your totals and most quoted items will show here."
              >
                <Button title="New quote" icon="add" onPress={() => navigation.navigate('QuoteEditor')} />
              </EmptyState>
            </>
          ) : (
            <>
              <MonthSummary figures={figures} currency={currency} />
              {figures.topItems.length > 0 ? <TopItemsChart items={figures.topItems} /> : null}
            </>
          )
        }
      </Loaded>
    </ScrollPage>
  );
}
