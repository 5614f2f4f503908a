import { useCallback, useState } from 'react';
import type { Reader } from '@/services/core/database';
import { readMonthFigures, type MonthFigures } from '@/services/entities/dashboardQueries';
import { readProfile } from '@/services/entities/profileQueries';
import { thisMonth } from '@/utils/calendar';
import { useLiveQuery, type LiveQuery } from '../core/useLiveQuery';
import { readStepsDone, type StepsDone } from './firstSteps';

export interface Dashboard {
  month: string;
  setMonth: (month: string) => void;
  query: LiveQuery<{ figures: MonthFigures; currency: string; stepsDone: StepsDone | null }>;
}

export function useDashboard(): Dashboard {
  // Null follows the calendar, so an app that stays open moves on to the new month.
  const [chosen, setChosen] = useState<string | null>(null);
  const month = chosen ?? thisMonth();
  const query = useLiveQuery(
    useCallback(
      async (sql: Reader) => {
        const figures = await readMonthFigures(sql, month);
        const profile = await readProfile(sql);
        const stepsDone = figures.issued === 0 ? await readStepsDone(sql, profile) : null;
        return { figures, currency: profile.currency, stepsDone };
      },
      [month],
    ),
  );
  return { month, setMonth: (next) => setChosen(next === thisMonth() ? null : next), query };
}
