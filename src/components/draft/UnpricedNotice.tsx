import { describeUnpricedQuote } from '@/i18n/describePricing';
import type { UnpricedQuote } from '@/logic/pricing/quote';
import { isPossibleAsMarkup } from '@/logic/pricing/suggestPrice';
import { useLocalizer } from '@/state/appContext';

import { Notice } from '../feedback/Notice';

import { useMarkupSwitch } from './useMarkupSwitch';

/** Why the draft has no price. */
export function UnpricedNotice({ quote }: { quote: UnpricedQuote }) {
  const localizer = useLocalizer();
  const markupSwitch = useMarkupSwitch();
  const isSwitchOffered = quote.status === 'impossible' && isPossibleAsMarkup(quote.model);
  return (
    <Notice
      accent={quote.status === 'weightRequired' ? 'blue' : 'red'}
      message={describeUnpricedQuote(quote, localizer)}
      action={isSwitchOffered ? markupSwitch : undefined}
    />
  );
}
