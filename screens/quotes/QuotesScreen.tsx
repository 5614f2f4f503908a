import { useMemo, type ReactElement } from 'react';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import type { CardFace } from '@/components/data/ListCard';
import { ListLayout } from '@/components/layout/ListLayout';
import { Row } from '@/components/layout/Row';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalogList, type Catalog } from '@/hooks/core/useCatalogList';
import { PROBLEM_TEXT } from '@/models/quoteRules';
import { countQuotes, listQuotes, type QuoteFilter, type QuoteRow } from '@/services/entities/quoteQueries';
import { useAppDispatch, useAppSelector } from '@/store';
import { quoteFilterToggled } from '@/store/lists';
import { dayText } from '@/utils/calendar';
import { money } from '@/utils/display';
import { capitalised } from '@/utils/wording';
import { quoteBadges } from './quoteBadges';

const FILTERS: QuoteFilter[] = ['open', 'accepted', 'rejected', 'history'];

function quoteFace(quote: QuoteRow): CardFace {
  return {
    title: `#${quote.number} ${quote.customerName || 'No customer yet'}`,
    badges: quoteBadges(quote, quote.sharesNumber),
    detail: { icon: 'event', text: dayText(quote.date) },
    figure:
      quote.total === null
        ? { text: PROBLEM_TEXT[quote.problem ?? 'missing'], problem: true }
        : { text: money(quote.total, quote.currency) },
  };
}

export function QuotesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector((state) => state.lists.quoteFilter);
  const catalog = useMemo<Catalog<QuoteRow>>(
    () => ({
      list: (sql, search, limit) => listQuotes(sql, filter, search, limit),
      count: (sql, search) => countQuotes(sql, filter, search),
    }),
    [filter],
  );
  const list = useCatalogList('quotes', catalog);

  return (
    <ListLayout
      noun="quote"
      list={list}
      faceOf={quoteFace}
      filters={
        <Row wrap>
          {FILTERS.map((choice) => (
            <ChoiceChip
              key={choice}
              role="checkbox"
              label={capitalised(choice)}
              selected={choice === filter}
              onPress={() => dispatch(quoteFilterToggled(choice))}
            />
          ))}
        </Row>
      }
      empty={
        filter ? (
          <EmptyState
            icon="filter-list"
            title={`No ${filter === 'history' ? 'closed' : filter} quotes`}
            hint={`Tap ${capitalised(filter)} again to see them all.`}
          />
        ) : (
          <EmptyState
            icon="request-quote"
            title="Make your first quote."
            hint="Tap +, pick your products, and send it as a PDF."
          />
        )
      }
    />
  );
}
